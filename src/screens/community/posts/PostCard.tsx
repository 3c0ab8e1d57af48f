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
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <Card role="article">
      <ContentMenuHeading content={post} />
      <PostBody post={post} onOpen={openPost} />
      <PostActions post={post} onComment={openPost} />
    </Card>
  );
});
