import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportedTag } from './ReportedTag';
import type { PostResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPendingLike } from '../../../store/postsSlice';
import { setPostLike } from '../../../sync/postCommands';
import { sizes, spacing } from '../../../theme/tokens';

type Props = { post: PostResponse; onComment: () => void };

export function PostActions({ post, onComment }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trackRequest = useRequestFeedback();
  const { formatNumber } = useFormat();
  const isLiked = useAppSelector((state) => selectPendingLike(state, post.id)) ?? post.isLiked;
  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);

  function toggleLike(): void {
    void selectionAsync();
    void trackRequest(dispatch(setPostLike(post.id, !isLiked)));
  }

  return (
    <View style={styles.actions}>
      <Touchable
        aria-label={t(isLiked ? 'community.post.unlike' : 'community.post.like', {
          count: likeCount,
        })}
        onPress={toggleLike}
        style={styles.action}
      >
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={22}
          color={isLiked ? 'error' : 'text'}
        />
        <AppText variant="label">{formatNumber(likeCount)}</AppText>
      </Touchable>
      <Touchable
        aria-label={t('community.post.commentCount', { count: post.commentCount })}
        onPress={onComment}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={21} />
        <AppText variant="label">{formatNumber(post.commentCount)}</AppText>
      </Touchable>
      <ReportedTag content={post} style={styles.tag} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
  },
  tag: { flexShrink: 1, marginLeft: 'auto' },
});
