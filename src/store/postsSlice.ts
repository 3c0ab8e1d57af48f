/** Feeds hold only the order of their posts, so a change to one post reloads none of them. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectPendingMutations } from './queueSlice';
import { api, type LikeResponse, type PostResponse } from '../api/generated';

type LikeRequest = { postId: string; requestId: string; isLiked: boolean };

type PostsState = {
  /** The latest version of each post. Null once the user can no longer open it. */
  postsById: Record<string, PostResponse | null>;
  /** The posts that this phone has published since launch, newest first. */
  publishedIds: string[];
  /** The last pending request for each post. */
  pendingLikes: Record<string, LikeRequest>;
};

const initialState: PostsState = { postsById: {}, publishedIds: [], pendingLikes: {} };

export const postsSlice = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    storedPostsRead({ postsById }, action: PayloadAction<PostResponse[]>) {
      for (const post of action.payload) if (!(post.id in postsById)) postsById[post.id] = post;
    },
    postPublished({ postsById, publishedIds }, { payload: post }: PayloadAction<PostResponse>) {
      postsById[post.id] = post;
      publishedIds.unshift(post.id);
    },
    postDeleted({ postsById }, { payload: postId }: PayloadAction<string>) {
      postsById[postId] = null;
    },
    likeRequested({ pendingLikes }, { payload: request }: PayloadAction<LikeRequest>) {
      pendingLikes[request.postId] = request;
    },
    likeSettled(
      { postsById, pendingLikes },
      action: PayloadAction<LikeRequest & { response?: LikeResponse }>,
    ) {
      const { postId, requestId, response } = action.payload;
      const post = postsById[postId];
      if (post) Object.assign(post, response);
      if (pendingLikes[postId]?.requestId === requestId) delete pendingLikes[postId];
    },
  },
  extraReducers(builder) {
    const { listPosts, getPost, deletePost, reportPost, blockUser } = api.endpoints;
    builder
      .addMatcher(listPosts.matchFulfilled, ({ postsById }, { payload: page }) => {
        for (const post of page.items) postsById[post.id] = post;
      })
      .addMatcher(getPost.matchFulfilled, ({ postsById }, { payload: post }) => {
        postsById[post.id] = post;
      })
      .addMatcher(getPost.matchRejected, ({ postsById }, { payload: error, meta }) => {
        if (error?.code === 'post_not_found') postsById[meta.arg.originalArgs.id] = null;
      })
      .addMatcher(deletePost.matchFulfilled, ({ postsById }, { meta }) => {
        postsById[meta.arg.originalArgs.id] = null;
      })
      .addMatcher(reportPost.matchFulfilled, ({ postsById }, { meta }) => {
        const post = postsById[meta.arg.originalArgs.id];
        if (post) post.isReportedByViewer = true;
      })
      .addMatcher(blockUser.matchFulfilled, ({ postsById }, { meta }) => {
        for (const post of Object.values(postsById)) {
          if (post?.author.id === meta.arg.originalArgs.id) postsById[post.id] = null;
        }
      });
  },
  selectors: {
    selectPostsById: (posts) => posts.postsById,
    selectPublishedIds: (posts) => posts.publishedIds,
    selectPendingLike: (posts, postId: string) => posts.pendingLikes[postId]?.isLiked,
  },
});

export const { storedPostsRead, postPublished, postDeleted, likeRequested, likeSettled } =
  postsSlice.actions;
export const { selectPostsById, selectPublishedIds, selectPendingLike } = postsSlice.selectors;

/** The posts whose delete is still queued. */
export const selectDiscardedIds = createSelector([selectPendingMutations], (mutations) =>
  mutations
    .filter(({ kind, operation }) => kind === 'post' && operation === 'delete')
    .map(({ record }) => record.id),
);
