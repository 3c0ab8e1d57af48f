import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentMenuHeading } from './ContentMenuHeading';
import { PostActions } from './PostActions';
import { api, type CommentResponse, type PostResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { PostBody } from '../../../components/community/PostBody';
import { PagedList } from '../../../components/PagedList';
import { Section } from '../../../components/Section';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useActionListener, useAppDispatch } from '../../../store/hooks';
import { liveEventReceived } from '../../../sync/events';
import { refreshPost } from '../../../sync/postCommands';
import { spacing } from '../../../theme/tokens';
import { GroupImage } from '../groups/GroupImage';

type Props = { post: PostResponse; sentCommentId?: string; onComment: () => void };

/** A whole post and its comments. */
export function PostThread({ post, sentCommentId, onComment }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const comments = usePagedQuery('listComments', { postId: post.id }, { tag: 'comments' });
  const isHidden = post.status === 'hidden';

  useActionListener(liveEventReceived, (event) => {
    if ('commentId' in event && event.postId === post.id) {
      dispatch(api.util.invalidateTags(['comments']));
    }
  });

  const listedCommentId = comments.items?.find(({ id }) => id === sentCommentId)?.id;
  useEffect(() => {
    if (listedCommentId)
      void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [listedCommentId]);

  const header = (
    <View style={styles.header}>
      {isHidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('community.post.hidden')} />
      )}
      <Card>
        <ContentMenuHeading content={post} />
        <PostBody post={post} />
        {!isHidden && <PostActions post={post} onComment={onComment} />}
      </Card>
      {post.groups.length > 0 && (
        <ChipRow wrap>
          {post.groups.map((group) => (
            <Chip
              key={group.id}
              label={group.name}
              image={<GroupImage group={group} />}
              onPress={() => navigation.navigate('Group', { groupId: group.id })}
            />
          ))}
        </ChipRow>
      )}
      <Section
        title={t('community.comment.listTitle')}
        summary={post.commentCount > 1 ? t('community.comment.order') : undefined}
      />
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      query={{
        ...comments,
        refetch: () => Promise.all([comments.refetch(), dispatch(refreshPost(post.id))]),
      }}
      header={header}
      renderItem={(comment) => (
        <View style={styles.comment}>
          <ContentMenuHeading content={comment} />
          <AppText selectable>{comment.text}</AppText>
        </View>
      )}
      emptyState={<AppText color="secondary">{t('community.comment.empty')}</AppText>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  comment: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
