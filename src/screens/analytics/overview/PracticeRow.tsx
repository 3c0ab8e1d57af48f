import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticeComparison, PracticeFigures } from '../../../api/generated';
import { CropTile } from '../../../components/art/CropTile';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { FigureRow } from '../figures/FigureRow';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { comparison: PracticeComparison; onPress: () => void };

export function PracticeRow({ comparison, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const { formatAmount, formatPrice, units } = useFigureFormats();
  const { crop, bestPlotName, best, rest } = comparison;

  /** A crop without a price has no margin, and is compared by yield. */
  function formatResult({ marginPerM2Eur, yieldKgPerM2 }: PracticeFigures): string {
    return marginPerM2Eur === null
      ? formatAmount(yieldKgPerM2, 'kg/m²')
      : `${formatPrice(marginPerM2Eur, 'm²')}/${units.areaUnit}`;
  }

  return (
    <FigureRow
      leading={<CropTile cropId={crop} />}
      title={getCropName(crop)}
      subtitle={t('analytics.practices.summary', {
        name: bestPlotName,
        restResult: formatResult(rest),
      })}
      value={formatResult(best)}
      isNegative={(best.marginPerM2Eur ?? 0) < 0}
      onPress={onPress}
    />
  );
}
