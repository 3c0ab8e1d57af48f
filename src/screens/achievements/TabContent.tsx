import type { ReactNode } from 'react';

import { TabPlaceholder } from './TabPlaceholder';
import { useAchievementsRefetch } from './useAchievementsRefetch';
import { ScrollContent } from '../../components/ScrollContent';
import { StaleCopyBanner } from '../../components/StaleCopyBanner';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { StoredQuery } from '../../hooks/useStoredQuery';

type Props = { query: StoredQuery<unknown>; children?: ReactNode };

/** The scrolling body of a tab. `children` are shown once `query` has data. */
export function TabContent({ query, children }: Props): ReactNode {
  const refetch = useAchievementsRefetch();
  const refreshControl = useRefreshControl(refetch);

  return (
    <ScrollContent refreshControl={refreshControl}>
      <StaleCopyBanner query={{ ...query, refetch }} />
      {query.data ? children : <TabPlaceholder error={query.error} />}
    </ScrollContent>
  );
}
