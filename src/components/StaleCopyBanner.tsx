import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useFormat } from '../hooks/useFormat';
import type { StoredQuery } from '../hooks/useStoredQuery';
import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

type Props = { query: StoredQuery<unknown> };

/** Gives the age of the data on screen when it cannot be refreshed. */
export function StaleCopyBanner({ query: { fetchedAt, error, refetch } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const isOffline = useAppSelector(selectIsOffline);
  if (!fetchedAt || !(isOffline || error)) return null;

  const age = formatAge(fetchedAt);
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(isOffline ? 'common.sync.offlineCopy' : 'common.sync.staleCopy', { age })}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
