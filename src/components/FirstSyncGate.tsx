import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows } from './SkeletonRows';
import { StateMessage } from './StateMessage';
import CloudImage from '../../assets/illustrations/cloud.svg';
import { selectHasSyncFailed } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasPulled } from '../store/snapshotSlice';
import { syncRequested } from '../sync/events';

type Props = { children: ReactNode };

/** Wraps an empty state, which is only true once the grower's records have reached this phone. */
export function FirstSyncGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPulled = useAppSelector(selectHasPulled);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);

  if (hasPulled) return children;
  if (!hasSyncFailed) return <SkeletonRows />;
  return (
    <StateMessage
      illustration={CloudImage}
      title={t('common.sync.firstSyncFailedTitle')}
      message={t('common.sync.firstSyncFailedMessage')}
      action={{ label: t('common.retry'), onPress: () => dispatch(syncRequested()) }}
    />
  );
}
