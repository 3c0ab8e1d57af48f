import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostThread } from './PostThread';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import { api } from '../../../api/generated';
import { PostSkeleton } from '../../../components/community/PostSkeleton';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { useAppSelector } from '../../../store/hooks';
import { selectPostsById } from '../../../store/postsSlice';

type Props = StaticScreenProps<{ postId: string }>;

export function PostDetailScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { error, refetch } = api.useGetPostQuery(
    { id: postId },
    { refetchOnMountOrArgChange: true },
  );
  const post = useAppSelector((state) => selectPostsById(state)[postId]);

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
      {post ? (
        <PostThread key={postId} post={post} />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}
