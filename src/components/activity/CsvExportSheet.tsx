import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportActivitiesApiArg } from '../../api/generated';
import { isFilterActive, type ActivityFilter } from '../../domain/activityFilters';
import { formatCalendarDate } from '../../domain/calendarDates';
import type { Activity } from '../../domain/records';
import { useFileExport } from '../../hooks/useFileExport';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { selectPendingRecordIds } from '../../store/queueSlice';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ExportButton } from '../ExportButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

type Props = {
  kind: 'activities' | 'treatments';
  filter: ActivityFilter;
  /** Those that match `filter` on this phone. */
  activities: Activity[];
  onClose: () => void;
};

export function CsvExportSheet({ kind, filter, activities, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const language = useLanguage();
  const today = useToday();
  const fileExport = useFileExport();
  const isOffline = useAppSelector(selectIsOffline);
  const pendingIds = useAppSelector(selectPendingRecordIds);
  const pendingCount = activities.filter(({ id }) => pendingIds.has(id)).length;
  const count = activities.length;

  async function exportCsv(): Promise<void> {
    const { startDate, endDate } = filter.dateRange;
    const params: ExportActivitiesApiArg = {
      type: filter.types,
      plotId: filter.plotIds,
      crop: filter.cropIds,
      from: startDate && formatCalendarDate(startDate),
      to: endDate && formatCalendarDate(endDate),
      query: filter.query.trim() || undefined,
      language,
    };
    const isShared = await fileExport.exportFile({
      url: `/exports/${kind}.csv`,
      params,
      fileName: t(`imports.export.${kind}.fileName`, { date: today }),
      mimeType: 'text/csv',
    });
    if (isShared) onClose();
  }

  return (
    <Sheet
      title={t(`imports.export.${kind}.title`)}
      onClose={onClose}
      footer={
        <ExportButton
          label={t('imports.export.action')}
          fileExport={fileExport}
          onPress={() => void exportCsv()}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="primary" />}
          title={t(kind === 'activities' ? 'logbook.activityCount' : 'treatments.count', {
            count,
            number: formatNumber(count),
          })}
          subtitle={t(`imports.export.${isFilterActive(filter) ? 'filtered' : 'unfiltered'}`)}
        />
      </RowGroup>
      {isOffline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('imports.export.offline')} />
      )}
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('imports.export.pending', { count: pendingCount })}
        />
      )}
      <AppText variant="caption" color="secondary">
        {t(`imports.export.${kind}.description`)}
      </AppText>
    </Sheet>
  );
}
