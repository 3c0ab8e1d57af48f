import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CommentComposer } from './CommentComposer';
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
import { useBottomInset } from '../../../hooks/useBottomInset';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useActionListener, useAppDispatch } from '../../../store/hooks';
import { liveEventReceived } from '../../../sync/events';
import { refreshPost } from '../../../sync/postCommands';
import { spacing } from '../../../theme/tokens';
import { GroupImage } from '../groups/GroupImage';

type Props = { post: PostResponse };

/** A whole post, its comments and the field for a new one. */
export function PostThread({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();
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

  function handleCommentSent(commentId: string): void {
    setSentCommentId(commentId);
    void dispatch(refreshPost(post.id));
  }

  const header = (
    <View style={styles.header}>
      {isHidden && (
        <Banner tone="warning" icon="eye-off-outline" message={t('community.post.hidden')} />
      )}
      <Card>
        <ContentMenuHeading content={post} />
        <PostBody post={post} />
        {!isHidden && <PostActions post={post} onComment={() => inputRef.current?.focus()} />}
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
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.thread}
    >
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
      {!isHidden && (
        <CommentComposer inputRef={inputRef} postId={post.id} onSent={handleCommentSent} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  comment: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
