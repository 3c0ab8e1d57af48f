import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentRow } from './CommentRow';
import { ThreadHeader } from './ThreadHeader';
import { api, type CommentResponse, type PostResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useActionListener, useAppDispatch } from '../../../store/hooks';
import { liveEventReceived } from '../../../sync/events';
import { refreshPost } from '../../../sync/postCommands';

type Props = { post: PostResponse; sentCommentId?: string; onComment: () => void };

/** A post and its latest comments, oldest first. The header loads the earlier ones. */
export function PostThread({ post, sentCommentId, onComment }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const comments = usePagedQuery('listComments', { postId: post.id }, { tag: 'comments' });
  const items = useMemo(() => comments.items && [...comments.items].reverse(), [comments.items]);
  const listedCommentId = items?.find(({ id }) => id === sentCommentId)?.id;

  useActionListener(liveEventReceived, (event) => {
    if ('commentId' in event && event.postId === post.id) {
      dispatch(api.util.invalidateTags(['comments']));
    }
  });

  useEffect(() => {
    if (listedCommentId) listRef.current?.scrollToEnd({ animated: true });
  }, [listedCommentId]);

  return (
    <PagedList
      ref={listRef}
      query={{
        ...comments,
        items,
        nextPageStatus: 'none',
        refetch: () => Promise.all([comments.refetch(), dispatch(refreshPost(post.id))]),
      }}
      header={<ThreadHeader post={post} comments={comments} onComment={onComment} />}
      renderItem={(comment) => <CommentRow comment={comment} />}
      emptyState={
        <AppText color="secondary">
          {t(post.status === 'hidden' ? 'community.comment.closed' : 'community.comment.empty')}
        </AppText>
      }
    />
  );
}
