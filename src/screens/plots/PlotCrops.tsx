import { useNavigation } from '@react-navigation/native';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropTile } from '../../components/art/CropTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCollapsedList } from '../../components/useCollapsedList';
import { findCropAreaM2, listSeasonCrops } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';

type Props = {
  plot: Plot;
  season: number;
  harvestKgByCrop: Map<string, number>;
  onEdit: () => void;
};

const COLLAPSED_COUNT = 5;

/** The crops listed on the plot, then the others that were logged on it in `season`. */
export function PlotCrops({ plot, season, harvestKgByCrop, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea, formatWeight } = useFormat();
  const { getCropName } = useCropCatalog();
  const crops = union(listSeasonCrops(plot, season), [...harvestKgByCrop.keys()]);
  const { visibleItems, toggleButton } = useCollapsedList(crops, COLLAPSED_COUNT);

  function describeCrop(crop: string): string {
    const harvestKg = harvestKgByCrop.get(crop);
    const areaM2 = findCropAreaM2(plot.cropAreas, { crop, season });
    return joinDetails([
      harvestKg
        ? `${formatWeight(harvestKg)} ${t('plots.list.harvested')}`
        : t('plots.list.noHarvest'),
      areaM2 !== null && formatArea(areaM2),
    ]);
  }

  return (
    <Section
      title={t('plots.crops')}
      action={crops.length > 0 ? { label: t('common.edit'), onPress: onEdit } : undefined}
    >
      <RowGroup>
        {visibleItems.map((crop) => (
          <ListRow
            key={crop}
            title={getCropName(crop)}
            subtitle={describeCrop(crop)}
            leading={<CropTile cropId={crop} />}
            onPress={() => navigation.navigate('CropAnalytics', { crop, plotId: plot.id, season })}
          />
        ))}
        {toggleButton}
        {crops.length === 0 && (
          <ListRow
            icon="add-circle-outline"
            title={t('plots.addCrops')}
            subtitle={t('plots.detail.noCropsHint')}
            onPress={onEdit}
          />
        )}
      </RowGroup>
    </Section>
  );
}
