import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentMenuHeading } from './ContentMenuHeading';
import { HiddenPostBanner } from './HiddenPostBanner';
import { PostActions } from './PostActions';
import type { PostResponse } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { PostBody } from '../../../components/community/PostBody';
import { Section } from '../../../components/Section';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme/tokens';
import { GroupImage } from '../groups/GroupImage';

type Props = { post: PostResponse; comments: PagedQuery<unknown>; onComment: () => void };

/** A whole post, its groups and the heading of its comments. */
export function ThreadHeader({ post, comments, onComment }: Props): ReactNode {
  const { t } = useTranslation();
  const { getGroupName } = useLocalizedNames();
  const navigation = useNavigation();
  const isHidden = post.status === 'hidden';
  const { nextPageStatus, fetchNextPage } = comments;

  return (
    <View style={styles.header}>
      {isHidden && <HiddenPostBanner post={post} />}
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
              label={getGroupName(group)}
              image={<GroupImage group={group} />}
              onPress={() => navigation.navigate('Group', { groupId: group.id })}
            />
          ))}
        </ChipRow>
      )}
      <Section title={t('community.comment.listTitle')}>
        {nextPageStatus !== 'none' && (
          <Button
            variant="secondary"
            label={t(
              nextPageStatus === 'failed' ? 'common.retry' : 'community.comment.showEarlier',
            )}
            isLoading={nextPageStatus === 'loading'}
            onPress={fetchNextPage}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
});
