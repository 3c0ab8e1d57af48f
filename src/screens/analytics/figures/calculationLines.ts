import type { TFunction } from 'i18next';
import unionBy from 'lodash/unionBy';

import type { FigureFormats, FigureName } from './figureFormats';
import type { Figures, PlotArea } from '../../../api/generated';
import { joinDetails } from '../../../domain/text';
import type { Report } from '../report';

/** `operator` combines the line with those above it. */
export type CalculationLine = {
  label: string;
  detail?: string;
  value: string;
  operator?: Operator;
};

export type CalculationContext = {
  t: TFunction;
  formats: FigureFormats;
  report: Report;
  figures: Figures;
};

type AreaPart = Pick<PlotArea, 'plotId' | 'plotName' | 'areaM2'>;

type Operator = (typeof OPERATORS)[number];

/** Lists the operands of each operator. */
type Formula = Partial<Record<Operator, (context: CalculationContext) => CalculationLine[]>>;

/** In the order in which they apply. */
const OPERATORS = ['+', '−', '÷'] as const;
/** More plots than this are shown as a count. */
const MAX_LISTED_PLOT_COUNT = 5;

function listHarvest({ t, formats, figures }: CalculationContext): CalculationLine[] {
  return [{ label: t('analytics.lines.harvest'), value: formats.formatHarvest(figures.harvestKg) }];
}

function listCountedPlots(report: Report): AreaPart[] {
  return 'totals' in report
    ? report.areaByPlot
    : report.areaByPlot.filter((plot) => plot.isCounted);
}

function buildAreaLine(
  { t, formats: { formatAmount } }: CalculationContext,
  plots: AreaPart[],
  areaM2: number,
): CalculationLine {
  return {
    label: t('analytics.lines.area'),
    detail:
      plots.length > MAX_LISTED_PLOT_COUNT
        ? t('activityForm.plot.count', { count: plots.length })
        : joinDetails(plots.map((plot) => `${plot.plotName} (${formatAmount(plot.areaM2, 'm²')})`)),
    value: formatAmount(areaM2, 'm²'),
  };
}

function listArea(context: CalculationContext): CalculationLine[] {
  const { areaM2 } = context.figures;
  return areaM2 === null ? [] : [buildAreaLine(context, listCountedPlots(context.report), areaM2)];
}

function listWaterArea(context: CalculationContext): CalculationLine[] {
  const { report, figures } = context;
  const plots = unionBy(listCountedPlots(report), report.waterByPlot, (plot) => plot.plotId);
  return [buildAreaLine(context, plots, figures.waterAreaM2)];
}

function listCosts({ t, formats, figures }: CalculationContext): CalculationLine[] {
  return [{ label: t('analytics.lines.costs'), value: formats.formatMoney(figures.costEur) }];
}

function listRevenue({ t, formats, figures }: CalculationContext): CalculationLine[] {
  return figures.operands.revenue.lines.map((line) => ({
    label: t(`analytics.lines.${line.source}`),
    detail: `${formats.formatHarvest(line.harvestKg)} × ${formats.formatUnitPrice(line.pricePerKgEur, 'kg')}`,
    value: formats.formatMoney(line.revenueEur),
  }));
}

function listBaselineCost({ t, formats, figures }: CalculationContext): CalculationLine[] {
  const { countedHarvestKg, baselineCostPerKgEur, baselineCostEur } = figures.operands.savings;
  if (baselineCostEur === null || baselineCostPerKgEur === null) return [];
  return [
    {
      label: t('analytics.lines.baselineCost'),
      detail: `${formats.formatHarvest(countedHarvestKg)} × ${formats.formatUnitPrice(baselineCostPerKgEur, 'kg')}`,
      value: formats.formatMoney(baselineCostEur),
    },
  ];
}

function listWater({ t, formats, figures }: CalculationContext): CalculationLine[] {
  return [{ label: t('analytics.lines.water'), value: formats.formatAmount(figures.waterL, 'L') }];
}

function listBaselineWater({
  t,
  formats: { formatAmount },
  report,
  figures,
}: CalculationContext): CalculationLine[] {
  const plotCount = report.waterByPlot.length;
  const { baselineWaterL, baselineWaterLPerM2, wateredAreaM2 } = figures.operands.water;
  if (
    plotCount > MAX_LISTED_PLOT_COUNT &&
    baselineWaterL !== null &&
    baselineWaterLPerM2 !== null
  ) {
    const plot = t('activityForm.plot.count', { count: plotCount });
    return [
      {
        label: t('analytics.lines.baselineWater', { plot }),
        detail: `${formatAmount(baselineWaterLPerM2, 'L/m²')} × ${formatAmount(wateredAreaM2, 'm²')}`,
        value: formatAmount(baselineWaterL, 'L'),
      },
    ];
  }
  return report.waterByPlot.map((plot) => ({
    label: t('analytics.lines.baselineWater', { plot: plot.plotName }),
    detail: joinDetails([
      `${formatAmount(plot.baselineWaterLPerM2, 'L/m²')} × ${formatAmount(plot.areaM2, 'm²')}`,
      plot.isBaselineEstimate &&
        t('analytics.lines.wateredWeeks', { count: plot.wateredWeekCount }),
    ]),
    value: formatAmount(plot.baselineWaterL, 'L'),
  }));
}

function listEmissions({ t, formats, report, figures }: CalculationContext): CalculationLine[] {
  const { co2 } = figures.operands;
  return (['fertilizer', 'treatment'] as const).map((input) => ({
    label: t(`analytics.lines.${input}`),
    detail: `${formats.formatAmount(co2[`${input}Kg`], 'kg')} × ${formats.formatNumber(report.constants[`${input}Co2eKgPerKg`])}`,
    value: formats.formatAmount(co2[`${input}Co2eKg`], 'kg'),
  }));
}

function listShopFootprint({ t, formats, figures }: CalculationContext): CalculationLine[] {
  const { countedHarvestKg, shopCo2eKgPerKg, shopCo2eKg } = figures.operands.co2;
  if (shopCo2eKg === null || shopCo2eKgPerKg === null) return [];
  return [
    {
      label: t('analytics.lines.shopFootprint'),
      detail: `${formats.formatHarvest(countedHarvestKg)} × ${formats.formatNumber(shopCo2eKgPerKg, 3)}`,
      value: formats.formatAmount(shopCo2eKg, 'kg'),
    },
  ];
}

function listLabor({ t, formats, report }: CalculationContext): CalculationLine[] {
  return report.laborByType.map(({ type, laborMin }) => ({
    label: t(`common.activityTypes.${type}`),
    value: formats.formatLabor(laborMin),
  }));
}

const FORMULAS: Record<FigureName, Formula> = {
  savingsEur: { '+': listBaselineCost, '−': listCosts },
  yieldKgPerM2: { '+': listHarvest, '÷': listArea },
  costPerKgEur: { '+': listCosts, '÷': listHarvest },
  revenueEur: { '+': listRevenue },
  marginEur: { '+': listRevenue, '−': listCosts },
  waterLPerM2: { '+': listWater, '÷': listWaterArea },
  waterSavedL: { '+': listBaselineWater, '−': listWater },
  co2eKg: { '+': listEmissions },
  co2SavedKg: { '+': listShopFootprint, '−': listEmissions },
  laborMin: { '+': listLabor },
};

/** Returns the server's operands for a figure, in the order of its formula. */
export function listCalculationLines(
  name: FigureName,
  context: CalculationContext,
): CalculationLine[] {
  return OPERATORS.flatMap((operator) => {
    const lines = FORMULAS[name][operator]?.(context) ?? [];
    return lines.map((line) => ({ ...line, operator }));
  });
}
