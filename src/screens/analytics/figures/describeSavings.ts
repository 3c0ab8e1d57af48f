import type { TFunction } from 'i18next';

import type { FigureFormats } from './figureFormats';
import type { Figures } from '../../../api/generated';

/** Says what money saved is compared with, and what it leaves out. */
export function describeSavings(t: TFunction, formats: FigureFormats, figures: Figures): string {
  const reason = figures.missingReasons.savingsEur;
  if (reason) return t(`analytics.missing.${reason}.hint`);

  const { savings } = figures.operands;
  const lines = [
    figures.isAboveBaseline &&
      t('analytics.savings.aboveBaseline', {
        amount: formats.formatMoney(-(savings.signedSavingsEur ?? 0)),
      }),
    t(`analytics.savings.${savings.isBaselineEstimate ? 'estimate' : 'ownBaseline'}`, {
      weight: formats.formatHarvest(savings.countedHarvestKg),
    }),
    savings.excludedHarvestKg > 0 &&
      t('analytics.savings.partial', { weight: formats.formatHarvest(savings.excludedHarvestKg) }),
    !figures.hasCosts && t('analytics.savings.noCosts'),
  ];
  return lines.filter(Boolean).join('\n');
}
