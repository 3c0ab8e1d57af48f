import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { ContentMenuHeading } from './ContentMenuHeading';
import { PostActions } from './PostActions';
import type { PostResponse } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { PostBody } from '../../../components/community/PostBody';

type Props = { post: PostResponse };

export const PostCard = memo(function PostCard({ post }: Props): ReactNode {
  const navigation = useNavigation();
  const openPost = (isCommenting: boolean): void =>
    navigation.navigate('PostDetail', { postId: post.id, isCommenting });

  return (
    <Card role="article">
      <ContentMenuHeading content={post} />
      <PostBody post={post} onOpen={() => openPost(false)} />
      <PostActions post={post} onComment={() => openPost(post.commentCount === 0)} />
    </Card>
  );
});
