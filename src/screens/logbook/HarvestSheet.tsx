import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatWeightTotal } from './formatTotals';
import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { sumHarvestsByCrop } from '../../domain/activityTotals';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';

type Props = { title: string; harvests: Activity[]; onClose: () => void };

/** The totals of `harvests`, crop by crop. */
export function HarvestSheet({ title, harvests, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCropName } = useCropCatalog();

  return (
    <Sheet
      title={joinDetails([t('logbook.harvests.title'), title])}
      layout="rows"
      onClose={onClose}
    >
      {sumHarvestsByCrop(harvests).map(({ cropId, weightKg, itemCount, plotCount }) => (
        <ListRow
          key={cropId}
          accessible
          leading={
            <IconTile tone="harvest">
              <CropImage cropId={cropId} size={28} />
            </IconTile>
          }
          title={getCropName(cropId)}
          subtitle={joinDetails([
            t('activityForm.plot.count', { count: plotCount }),
            itemCount > 0 &&
              t('logbook.harvests.itemCount', {
                count: itemCount,
                number: format.formatNumber(itemCount),
              }),
          ])}
          trailing={<AppText variant="bodyStrong">{formatWeightTotal(weightKg, format)}</AppText>}
        />
      ))}
    </Sheet>
  );
}
