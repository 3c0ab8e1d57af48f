import sum from 'lodash/sum';

import { api } from '../api/generated';
import { useActionListener, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { liveEventReceived } from '../sync/events';

export const CONTENT_KINDS = ['post', 'comment', 'place'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

type ReportedCounts = {
  counts: Record<ContentKind, number>;
  totalCount: number;
  refetch(): unknown;
};

/** No live event tells of another moderator's decision to keep content. */
const POLLING_INTERVAL_MS = 60_000;

/** The length of each moderation queue: 0 while unknown, and for a user who is not a moderator. */
export function useReportedCounts(): ReportedCounts {
  const { isModerator } = useAppSelector(selectUser);
  const { currentData, refetch: refetchQuery } = api.useCountReportedContentQuery(undefined, {
    skip: !isModerator,
    refetchOnMountOrArgChange: true,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  // RTK Query throws when a skipped query is refetched.
  const refetch = (): unknown => isModerator && refetchQuery();

  useActionListener(liveEventReceived, ({ kind }) => {
    if (kind === 'notification') void refetch();
  });

  const counts = {
    post: currentData?.reportedPostCount ?? 0,
    comment: currentData?.reportedCommentCount ?? 0,
    place: currentData?.reportedPlaceCount ?? 0,
  };
  return { counts, totalCount: sum(Object.values(counts)), refetch };
}
