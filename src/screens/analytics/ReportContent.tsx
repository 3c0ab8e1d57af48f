import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from './ReportSkeleton';
import { selectUncountedEntryCount } from './selectUncountedEntryCount';
import { api } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { LoadError } from '../../components/LoadError';
import { ScrollContent } from '../../components/ScrollContent';
import { StaleCopyBanner } from '../../components/StaleCopyBanner';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

type Props<Report> = {
  query: StoredQuery<Report>;
  /** Shown in every state. */
  footer?: ReactNode;
  children: (report: Report) => ReactNode;
};

/** The scrolling body of an analytics screen, with its loading, error and offline states. */
export function ReportContent<Report>({ query, footer, children }: Props<Report>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uncountedEntryCount = useAppSelector(selectUncountedEntryCount);
  const refreshControl = useRefreshControl(refetchReports);
  const { data, error } = query;

  /** Unlike query.refetch, this also refetches the selected crop on the tab. */
  async function refetchReports(): Promise<void> {
    dispatch(api.util.invalidateTags(['analytics']));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <StaleCopyBanner query={{ ...query, refetch: refetchReports }} />
      {data && uncountedEntryCount > 0 && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={t('analytics.pending', { count: uncountedEntryCount })}
        />
      )}
      {data && children(data)}
      {!data && (error ? <LoadError error={error} onRetry={query.refetch} /> : <ReportSkeleton />)}
      {footer}
    </ScrollContent>
  );
}
