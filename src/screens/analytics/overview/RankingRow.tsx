import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankingEntry } from '../../../api/generated';
import { CropTile } from '../../../components/art/CropTile';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { FigureRow } from '../figures/FigureRow';
import { useFigureFormats } from '../figures/useFigureFormats';
import type { AnalyticsFilter } from '../queries';

type Props = { entry: RankingEntry; isPerArea: boolean; filter: AnalyticsFilter };

export function RankingRow({ entry, isPerArea, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCropName } = useCropCatalog();
  const { formatAmount, formatMoney, formatPrice, units } = useFigureFormats();
  const { crop, variety, plotId, yieldKgPerM2, costPerKgEur } = entry;
  const cropName = crop && getCropName(crop);
  const title = variety ?? cropName ?? entry.plotName ?? '';

  function openEntry(): void {
    if (crop) navigation.navigate('CropAnalytics', { crop, ...filter });
    else if (plotId) navigation.navigate('PlotAnalytics', { ...filter, plotId, plotName: title });
  }

  return (
    <FigureRow
      leading={crop ? <CropTile cropId={crop} /> : <IconTile icon="map-outline" tone="primary" />}
      title={title}
      subtitle={joinDetails([
        variety && cropName,
        yieldKgPerM2 === null
          ? t('analytics.missing.no_harvest.title')
          : formatAmount(yieldKgPerM2, 'kg/m²'),
        costPerKgEur !== null && `${formatPrice(costPerKgEur, 'kg')}/${units.weightUnit}`,
        entry.isAreaApproximate && t('analytics.area.approximateTag'),
      ])}
      value={isPerArea ? formatPrice(entry.marginPerM2Eur, 'm²') : formatMoney(entry.marginEur)}
      isNegative={entry.marginEur < 0}
      onPress={openEntry}
    />
  );
}
