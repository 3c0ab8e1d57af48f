import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { SettingIcon } from '../../components/SettingIcon';
import { selectHasSyncFailed, selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/queueSlice';
import { selectHasPulled } from '../../store/snapshotSlice';
import type { RootState } from '../../store/types';

const STATUS_ICONS = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  delayed: { icon: 'time-outline', tone: 'warning' },
  syncing: { icon: 'cloud-upload-outline', tone: 'primary' },
  synced: { icon: 'cloud-done-outline', tone: 'primary' },
} as const;

function selectSyncStatus(state: RootState): keyof typeof STATUS_ICONS {
  if (selectIsOffline(state)) return 'offline';
  if (selectHasSyncFailed(state)) return 'delayed';
  return selectPendingCount(state) > 0 || !selectHasPulled(state) ? 'syncing' : 'synced';
}

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);

  return (
    <ListRow
      aria-live="polite"
      leading={<SettingIcon {...STATUS_ICONS[status]} />}
      title={t(`settings.sync.statuses.${status}`)}
      subtitle={
        pendingCount > 0
          ? t('settings.sync.pendingCount', { count: pendingCount })
          : t('settings.sync.nothingPending')
      }
    />
  );
}
