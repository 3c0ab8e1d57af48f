import { api, type PageGroupResponse } from '../../../api/generated';
import { useStoredQuery, type StoredQuery } from '../../../hooks/useStoredQuery';

const MAX_PAGE_SIZE = 200;

export function useJoinedGroups(): StoredQuery<PageGroupResponse> {
  return useStoredQuery(
    'joinedGroups',
    api.useListGroupsQuery(
      { isMember: true, limit: MAX_PAGE_SIZE },
      { refetchOnMountOrArgChange: true },
    ),
  );
}
