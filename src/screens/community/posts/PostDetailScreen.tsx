import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CommentComposer } from './CommentComposer';
import { postDismissed } from './postDismissed';
import { PostThread } from './PostThread';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import { api } from '../../../api/generated';
import { PostSkeleton } from '../../../components/community/PostSkeleton';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useActionListener, useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPostsById } from '../../../store/postsSlice';
import { refreshPost } from '../../../sync/postCommands';

/** `isCommenting` opens the keyboard. */
type Props = StaticScreenProps<{ postId: string; isCommenting?: boolean }>;

export function PostDetailScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { postId, isCommenting } = route.params;
  const { error, refetch } = api.useGetPostQuery(
    { id: postId },
    { refetchOnMountOrArgChange: true },
  );
  const post = useAppSelector((state) => selectPostsById(state)[postId]);
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();

  useActionListener(postDismissed, (dismissedId) => {
    if (dismissedId === postId && navigation.isFocused()) navigation.goBack();
  });

  function handleCommentSent(commentId: string): void {
    setSentCommentId(commentId);
    void dispatch(refreshPost(postId));
  }

  function renderPlaceholder(): ReactNode {
    if (post === null) {
      return (
        <StateMessage
          illustration={MagnifierImage}
          title={t('community.post.goneTitle')}
          message={t('community.post.goneMessage')}
        />
      );
    }
    return error ? <LoadError error={error} onRetry={refetch} /> : <PostSkeleton />;
  }

  return (
    <Screen>
      <StackHeader title={t('community.post.title')} />
      <KeyboardAvoidingView
        key={postId}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.thread}
      >
        {post ? (
          <PostThread
            post={post}
            sentCommentId={sentCommentId}
            onComment={() => inputRef.current?.focus()}
          />
        ) : (
          <ScrollContent>{renderPlaceholder()}</ScrollContent>
        )}
        <CommentComposer
          inputRef={inputRef}
          postId={postId}
          autoFocus={isCommenting}
          isClosed={!post || post.status === 'hidden'}
          onSent={handleCommentSent}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
