import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreviewRow } from '../../../api/generated';
import { ActivityIcon } from '../../../components/activity/ActivityIcon';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';

type Props = { row: ImportPreviewRow };

export function PreviewRow({ row }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatQuantity } = useFormat();
  const { getCropName } = useCropCatalog();
  const { type, crop, quantity, unit, laborMin, costEur } = row;

  return (
    <ListRow
      leading={
        <IconTile tone={type}>
          <ActivityIcon type={type} />
        </IconTile>
      }
      title={crop ? getCropName(crop) : t('common.wholePlot')}
      titleDetail={row.variety}
      subtitle={joinDetails([
        t(`common.activityTypes.${type}`),
        row.plotName,
        formatDate(new Date(row.at)),
        row.product,
        costEur > 0 && formatMoney(costEur),
        laborMin > 0 && formatDuration(laborMin),
        row.note,
      ])}
      numberOfLines={3}
      trailing={
        quantity !== null &&
        unit && <AppText variant="bodyStrong">{formatQuantity(quantity, unit)}</AppText>
      }
    />
  );
}
