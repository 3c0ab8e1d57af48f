import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SyncStatusRow } from './SyncStatusRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';
import { useFormat } from '../../hooks/useFormat';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectMutations, selectRejectedMutations } from '../../store/queueSlice';
import { syncRequested } from '../../sync/events';
import { synchronizeRecords } from '../../sync/synchronize';
import { useTheme } from '../../theme/ThemeContext';

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useShowToast();
  const rejectedCount = useAppSelector(selectRejectedMutations).length;
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<void> {
    if (isSyncing) return;
    setIsSyncing(true);
    // The scheduler restarts the photo uploads, but reports no result.
    store.dispatch(syncRequested());
    const isComplete = await store.dispatch(synchronizeRecords());
    setIsSyncing(false);

    const isQueueEmpty = selectMutations(store.getState()).length === 0;
    if (!isComplete) showToast({ kind: 'error', message: t('common.sync.failed') });
    else if (isQueueEmpty) showToast({ message: t('settings.sync.finished') });
  }

  return (
    <Section title={t('settings.sync.title')}>
      <RowGroup>
        <SyncStatusRow />
        <ListRow
          leading={
            <SettingIcon
              icon="alert-circle-outline"
              tone={rejectedCount > 0 ? 'error' : 'neutral'}
            />
          }
          title={t('settings.sync.notSaved')}
          titleColor={rejectedCount > 0 ? 'error' : undefined}
          value={rejectedCount > 0 ? formatNumber(rejectedCount) : t('settings.sync.none')}
          onPress={() => navigation.navigate('NotSaved')}
        />
        <ListRow
          leading={<SettingIcon icon="sync-outline" tone="watering" />}
          title={t('settings.sync.syncNow')}
          titleColor="primary"
          aria-busy={isSyncing}
          trailing={isSyncing && <ActivityIndicator color={colors.primary} />}
          onPress={runSync}
        />
      </RowGroup>
    </Section>
  );
}
