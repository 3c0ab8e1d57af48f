import { nanoid } from '@reduxjs/toolkit';

import { syncRequested } from './events';
import { updateQueue } from './updateQueue';
import type { ApiResult } from '../api/apiClient';
import { api, type LikeResponse, type PostResponse } from '../api/generated';
import type { FeedScope } from '../domain/feed';
import { buildDeleteMutation } from '../domain/mutations';
import type { QueuedPost } from '../domain/records';
import { likeRequested, likeSettled } from '../store/postsSlice';
import type { AppThunk } from '../store/types';

const REVALIDATION_PAGE_SIZE = 50;

/** Shows the like at once. Requests are sent in sequence, so that the last tap sets the state. */
export function setPostLike(
  postId: string,
  isLiked: boolean,
): AppThunk<Promise<ApiResult<LikeResponse>>> {
  return async (dispatch, _getState, { apiClient, locks }) => {
    const request = { postId, isLiked, requestId: nanoid() };
    dispatch(likeRequested(request));
    // The generated mutations would refetch every query of the `posts` tag.
    const result = await locks.like.runExclusive(() =>
      apiClient.sendRequest<LikeResponse>({
        method: isLiked ? 'PUT' : 'DELETE',
        url: `/posts/${postId}/like`,
      }),
    );
    dispatch(likeSettled({ ...request, response: result.data }));
    return result;
  };
}

export function refreshPost(postId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A request in flight can predate the change, and RTK Query would reuse its response.
    await dispatch(api.util.getRunningQueryThunk('getPost', { id: postId }));
    const request = dispatch(
      api.endpoints.getPost.initiate({ id: postId }, { forceRefetch: true }),
    );
    await request.finally(request.unsubscribe);
  };
}

/** Updates `posts`, newest first, through their feed's pages. A missing post is requested by id. */
export function revalidatePosts(scope: FeedScope, posts: PostResponse[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const oldestPost = posts.at(-1);
    if (!oldestPost) return;
    const missingIds = new Set(posts.map(({ id }) => id));
    let cursor: string | undefined;
    do {
      const params = { ...scope, cursor, limit: REVALIDATION_PAGE_SIZE };
      const request = dispatch(api.endpoints.listPosts.initiate(params, { forceRefetch: true }));
      const { data: page, error } = await request.finally(request.unsubscribe);
      if (!page || error) return;
      for (const { id } of page.items) missingIds.delete(id);
      const isPastOldestPost = page.items.some(
        ({ createdAt }) => Date.parse(createdAt) < Date.parse(oldestPost.createdAt),
      );
      cursor = isPastOldestPost ? undefined : (page.nextCursor ?? undefined);
    } while (cursor && missingIds.size > 0);
    for (const postId of missingIds) await dispatch(refreshPost(postId));
  };
}

/** Queues a delete, because a request that is in flight or has timed out may publish the post. */
export function discardQueuedPost(post: QueuedPost): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const draft = buildDeleteMutation({ kind: 'post', record: { ...post, activityId: null } }, 0);
    await dispatch(
      updateQueue((mutations) => [
        ...mutations.filter(({ record }) => record.id !== post.id),
        draft,
      ]),
    );
    dispatch(syncRequested());
  };
}
