import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationCard } from './ModerationCard';
import { StaleListBanner } from './StaleListBanner';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { PostSkeleton } from '../../components/community/PostSkeleton';
import { PagedList } from '../../components/PagedList';
import { StateMessage } from '../../components/StateMessage';
import type { LabeledAction } from '../../components/TextButton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ContentKind } from '../../hooks/useReportedCounts';

type Props = {
  kind: ContentKind;
  status: 'reported' | 'hidden';
  header: ReactNode;
  /** Follows the server, unlike the list, which must not move while a moderator reads it. */
  reportedCount: number;
  emptyAction?: LabeledAction;
  onRefresh: () => unknown;
};

const ENDPOINT_NAMES = {
  post: 'listModeratedPosts',
  comment: 'listModeratedComments',
  place: 'listModeratedPlaces',
} as const;

export function ContentQueue({
  kind,
  status,
  header,
  reportedCount,
  emptyAction,
  onRefresh,
}: Props): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(ENDPOINT_NAMES[kind], { status }, { tag: 'moderation' });
  const { refetch } = query;
  const needsReload = query.items?.length === 0 && reportedCount > 0;

  useEffect(() => {
    if (needsReload) refetch();
  }, [needsReload, refetch]);

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([refetch(), onRefresh()]) }}
      layout="cards"
      // The key closes a card's dialog when the list recycles the card for other content.
      renderItem={(content) => <ModerationCard key={content.id} content={content} />}
      header={
        <>
          {header}
          <StaleListBanner query={query} />
        </>
      }
      skeleton={<PostSkeleton />}
      emptyState={
        <StateMessage
          illustration={SeedlingImage}
          title={t(`moderation.emptyTitles.${status}`)}
          message={t(`moderation.emptyMessages.${status}`)}
          action={emptyAction}
        />
      }
    />
  );
}
