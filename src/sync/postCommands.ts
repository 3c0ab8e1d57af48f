import { nanoid } from '@reduxjs/toolkit';

import { updateQueue } from './updateQueue';
import type { ApiResult } from '../api/apiClient';
import { api, type LikeResponse } from '../api/generated';
import { likeRequested, likeSettled } from '../store/postsSlice';
import type { AppThunk } from '../store/types';

/** Shows the like at once. Requests are sent in sequence, so that the last tap wins. */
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

/** Waits for the replay in progress, which may still publish the post. */
export function discardQueuedPost(postId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { locks }) =>
    locks.replay.runExclusive(() =>
      dispatch(updateQueue((mutations) => mutations.filter(({ record }) => record.id !== postId))),
    );
}
