import type { CalculationContext } from './calculationLines';
import type { FigureName } from './figureFormats';

/** Returns the estimates and exclusions that apply to a figure. */
export function listCalculationNotes(
  name: FigureName,
  { t, formats, report, figures }: CalculationContext,
): string[] {
  const { revenue, savings, water, co2 } = figures.operands;
  const describeExclusion = (
    weightKg: number,
    key: 'noPrice' | 'noBaseline' | 'noFootprint',
  ): string | false =>
    weightKg > 0 && t(`analytics.notes.${key}`, { weight: formats.formatHarvest(weightKg) });
  const areaNote = figures.isAreaApproximate && t('analytics.area.approximate');
  const noCostsNote = !figures.hasCosts && t('analytics.notes.noCosts');
  const shareNote =
    'crop' in report &&
    report.areaByPlot.some((plot) => plot.wholePlotSharePercent > 0) &&
    t('analytics.notes.wholePlotShare');
  const roundingNote = t('analytics.notes.roundedRates');
  const priceNotes = [
    figures.isRevenueEstimate && t('analytics.notes.referencePrice'),
    describeExclusion(revenue.excludedHarvestKg, 'noPrice'),
    roundingNote,
  ];
  const inputNotes = [
    co2.hasExcludedCompost && t('analytics.notes.compost'),
    co2.hasUnmeasuredInputs && t('analytics.notes.unmeasuredInputs'),
    shareNote,
  ];
  const weeklyRate = formats.formatAmount(report.constants.defaultWeeklyWaterLPerM2, 'L/m²');

  const notes: Record<FigureName, (string | false)[]> = {
    savingsEur: [
      figures.isAboveBaseline &&
        t('analytics.notes.aboveBaseline', {
          amount: formats.formatMoney(-(savings.signedSavingsEur ?? 0)),
        }),
      savings.isBaselineEstimate && t('analytics.notes.costBaseline'),
      describeExclusion(savings.excludedHarvestKg, 'noBaseline'),
      noCostsNote,
      shareNote,
      'totals' in report && roundingNote,
    ],
    yieldKgPerM2: [areaNote],
    costPerKgEur: [shareNote],
    revenueEur: priceNotes,
    marginEur: [...priceNotes, noCostsNote, shareNote],
    waterLPerM2: [areaNote, shareNote],
    waterSavedL: [
      water.isBaselineEstimate && t('analytics.notes.waterBaseline', { weeklyRate }),
      shareNote,
      'totals' in report && roundingNote,
    ],
    co2eKg: inputNotes,
    co2SavedKg: [describeExclusion(co2.excludedHarvestKg, 'noFootprint'), ...inputNotes],
    laborMin: [shareNote],
  };
  return notes[name].filter((note) => note !== false);
}
