import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropImage } from '../../components/art/CropImage';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { findCropAreaM2, listSeasonCrops } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';

type Props = { plot: Plot; season: number; onEdit: () => void };

const COLLAPSED_ROW_COUNT = 5;

export function PlotCrops({ plot, season, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const { getCropName } = useCropCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const allCrops = listSeasonCrops(plot, season);
  const crops = isExpanded ? allCrops : allCrops.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('plots.detail.showAllCrops', { cropCount: allCrops.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={t('plots.crops')}
      action={crops.length < allCrops.length ? expandAction : undefined}
    >
      <RowGroup>
        {crops.map((crop) => {
          const areaM2 = findCropAreaM2(plot.cropAreas, { crop, season });
          return (
            <ListRow
              key={crop}
              accessible
              title={getCropName(crop)}
              value={areaM2 === null ? undefined : formatArea(areaM2)}
              leading={<CropImage cropId={crop} size={28} />}
            />
          );
        })}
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
