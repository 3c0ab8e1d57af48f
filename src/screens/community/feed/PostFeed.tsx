import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedBanners } from './FeedBanners';
import { NewPostsPill } from './NewPostsPill';
import { QueuedPostCard } from './QueuedPostCard';
import { usePostFeed } from './usePostFeed';
import type { PostResponse } from '../../../api/generated';
import { PostSkeleton } from '../../../components/community/PostSkeleton';
import { PagedList } from '../../../components/PagedList';
import { isPublished, type FeedScope } from '../../../domain/feed';
import type { QueuedPost } from '../../../domain/records';
import { selectIsOffline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/hooks';
import { PostCard } from '../posts/PostCard';

type Props = FeedScope & {
  header?: ReactNode;
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
};

export function PostFeed({ groupId, authorId, header, ...listProps }: Props): ReactNode {
  const { query, firstPage, newPostCount } = usePostFeed({ groupId, authorId });
  const isOffline = useAppSelector(selectIsOffline);
  const listRef = useRef<FlashListRef<PostResponse | QueuedPost>>(null);
  useScrollToTop(listRef);

  const [firstPost] = query.items ?? [];
  const composedPostId = firstPost && !isPublished(firstPost) ? firstPost.id : undefined;
  useEffect(() => {
    if (composedPostId) listRef.current?.scrollToTop({ animated: false });
  }, [composedPostId]);

  function showNewPosts(): void {
    listRef.current?.scrollToTop({ animated: false });
    query.refetch();
  }

  return (
    <View style={styles.feed}>
      <PagedList
        {...listProps}
        ref={listRef}
        query={query}
        layout="cards"
        renderItem={(post) =>
          isPublished(post) ? (
            <PostCard post={post} />
          ) : (
            <QueuedPostCard key={post.id} post={post} />
          )
        }
        header={
          <>
            {header}
            <FeedBanners firstPage={firstPage} />
          </>
        }
        skeleton={<PostSkeleton />}
      />
      {newPostCount > 0 && !isOffline && (
        <NewPostsPill count={newPostCount} onPress={showNewPosts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
});
