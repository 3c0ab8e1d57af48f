import compact from 'lodash/compact';
import { useEffect, useMemo } from 'react';

import { api, type PostResponse } from '../../../api/generated';
import { isOwnPostInScope, isPublished, reconcileFeed, type FeedScope } from '../../../domain/feed';
import type { QueuedPost } from '../../../domain/records';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { useStoredQuery, type StoredQuery } from '../../../hooks/useStoredQuery';
import { useActionListener, useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectDiscardedIds,
  selectPostsById,
  selectPublishedIds,
  storedPostsRead,
} from '../../../store/postsSlice';
import { selectQueuedPosts } from '../../../store/queueSlice';
import { selectUser } from '../../../store/sessionSlice';
import { liveEventReceived } from '../../../sync/events';
import { revalidatePosts } from '../../../sync/postCommands';

type PostFeed = {
  query: PagedQuery<PostResponse | QueuedPost>;
  firstPage: StoredQuery<unknown>;
  /** The posts that `query.refetch` would add. */
  newPostCount: number;
};

const PAGE_SIZE = 20;

export function usePostFeed({ groupId, authorId }: FeedScope): PostFeed {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUser).id;
  const postsById = useAppSelector(selectPostsById);
  const publishedIds = useAppSelector(selectPublishedIds);
  const queuedPosts = useAppSelector(selectQueuedPosts);
  const discardedIds = useAppSelector(selectDiscardedIds);

  // The pages change only on request, while the first page alone follows the server.
  const params = { groupId, authorId, limit: PAGE_SIZE };
  const pages = usePagedQuery('listPosts', params);
  const latest = api.useListPostsQuery(params);
  const latestPage = latest.currentData;
  // Only the home feed is stored, since a copy per group and profile would grow without limit.
  const isHomeFeed = !groupId && !authorId;
  const stored = useStoredQuery('feed', isHomeFeed ? latest : { refetch: latest.refetch });
  const storedPosts = isHomeFeed ? stored.data?.items : undefined;
  const loadedPosts = pages.items ?? storedPosts;
  const hasNextPage = pages.nextPageStatus !== 'none';

  useEffect(() => {
    if (storedPosts) dispatch(storedPostsRead(storedPosts));
  }, [dispatch, storedPosts]);

  const { items, newPostCount } = useMemo(() => {
    const isInScope = (post: PostResponse | QueuedPost): boolean =>
      isOwnPostInScope(post, { groupId, authorId }, userId);
    const getPosts = (postIds: string[]): PostResponse[] =>
      compact(postIds.map((id) => postsById[id])).filter(({ status }) => status !== 'hidden');

    const feed = reconcileFeed({
      loadedPosts: loadedPosts ?? [],
      hasNextPage,
      latestPage,
      publishedPosts: getPosts(publishedIds).filter(isInScope),
    });
    const unsentPosts = queuedPosts.filter(
      (post) => isInScope(post) && !feed.postIds.includes(post.id),
    );
    const posts = [...unsentPosts, ...getPosts(feed.postIds)];
    return { ...feed, items: posts.filter(({ id }) => !discardedIds.includes(id)) };
  }, [
    groupId,
    authorId,
    userId,
    loadedPosts,
    hasNextPage,
    latestPage,
    postsById,
    publishedIds,
    queuedPosts,
    discardedIds,
  ]);

  // The server does not replay the removals that a closed socket missed.
  useActionListener(liveEventReceived, ({ kind }) => {
    if (kind !== 'ready') return;
    void dispatch(revalidatePosts({ groupId, authorId }, items.filter(isPublished)));
  });

  /** The posts in `publishedIds` are listed whatever the pages hold, so they need their own check. */
  function refreshFeed(): Promise<unknown> {
    const ownPosts = items.filter(isPublished).filter(({ id }) => publishedIds.includes(id));
    return Promise.all([
      pages.refetch(),
      dispatch(revalidatePosts({ authorId: userId }, ownPosts)),
    ]);
  }

  // An empty or failed list has no scroll position to keep.
  const { refetch } = pages;
  const hasFailed = !pages.items && pages.error !== undefined && latest.status === 'fulfilled';
  const needsReload = hasFailed || (pages.items?.length === 0 && newPostCount > 0);
  useEffect(() => {
    if (needsReload) refetch();
  }, [needsReload, refetch]);

  const isLoaded = loadedPosts?.every(({ id }) => id in postsById) || items.length > 0;
  const error = isHomeFeed ? stored.error : latest.error;
  const fetchTime = latest.fulfilledTimeStamp ? new Date(latest.fulfilledTimeStamp) : undefined;
  return {
    query: { ...pages, items: isLoaded ? items : undefined, error, refetch: refreshFeed },
    firstPage: { fetchedAt: isHomeFeed ? stored.fetchedAt : fetchTime, error, refetch },
    newPostCount: pages.items && !needsReload ? newPostCount : 0,
  };
}
