import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationCard } from './ModerationCard';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { PostSkeleton } from '../../components/community/PostSkeleton';
import { PagedList } from '../../components/PagedList';
import { StateMessage } from '../../components/StateMessage';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export type ContentKind = keyof typeof ENDPOINT_NAMES;

type Props = { kind: ContentKind; status: 'reported' | 'hidden'; onRefresh: () => unknown };

const ENDPOINT_NAMES = {
  posts: 'listModeratedPosts',
  comments: 'listModeratedComments',
  places: 'listModeratedPlaces',
} as const;

export function ContentQueue({ kind, status, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(ENDPOINT_NAMES[kind], { status }, { tag: 'moderation' });

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
      layout="cards"
      // The key closes a card's dialog when the list recycles the card for other content.
      renderItem={(content) => <ModerationCard key={content.id} content={content} />}
      skeleton={<PostSkeleton />}
      emptyState={
        <StateMessage
          illustration={SeedlingImage}
          title={t(`moderation.emptyTitles.${status}`)}
          message={t(`moderation.emptyMessages.${status}`)}
        />
      }
    />
  );
}
