import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { selectHasSyncFailed, selectIsOffline } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectRejectedMutations } from '../store/queueSlice';
import { syncRequested } from '../sync/events';

/** Says when the phone is offline, when sync is failing and when entries were refused. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const rejectedCount = useAppSelector((state) => selectRejectedMutations(state).length);

  return (
    <>
      {isOffline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.sync.offline')} />
      )}
      {hasSyncFailed && !isOffline && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('common.sync.failed')}
          action={{ label: t('common.retry'), onPress: () => dispatch(syncRequested()) }}
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('common.sync.notSavedCount', { count: rejectedCount })}
          action={{
            label: t('common.sync.review'),
            onPress: () => navigation.navigate('NotSaved'),
          }}
        />
      )}
    </>
  );
}
