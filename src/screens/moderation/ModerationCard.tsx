import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DecisionButtons } from './DecisionButtons';
import { ParentPostLink } from './ParentPostLink';
import { PlacePreview } from './PlacePreview';
import { ReportReasons } from './ReportReasons';
import type { ModeratedComment, ModeratedPlace, ModeratedPost } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ContentHeading } from '../../components/community/ContentHeading';
import { PostBody } from '../../components/community/PostBody';
import { SuspendDialog } from '../../components/community/SuspendDialog';
import { Tag } from '../../components/Tag';
import { TextButton } from '../../components/TextButton';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';

type Props = { content: ModeratedPost | ModeratedComment | ModeratedPlace };

export function ModerationCard({ content }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moderatorId = useAppSelector(selectUser).id;
  const [isConfirmingSuspension, setIsConfirmingSuspension] = useState(false);
  const { author, reports, isAuthorSuspended } = content;
  const canSuspend = !isAuthorSuspended && !author.isDeleted && author.id !== moderatorId;
  const openPost = (postId: string): void => navigation.navigate('PostDetail', { postId });

  return (
    <Card role="article" isPadded={false}>
      {reports.length > 0 && <ReportReasons reports={reports} />}
      <View style={styles.content}>
        <ContentHeading content={content} />
        {'groups' in content && <PostBody post={content} />}
        {'postId' in content && (
          <>
            <AppText selectable>{content.text}</AppText>
            <ParentPostLink postText={content.postText} onPress={() => openPost(content.postId)} />
          </>
        )}
        {'openingNote' in content && <PlacePreview place={content} />}
        <DecisionButtons content={content} />
        <View style={styles.links}>
          {'groups' in content && (
            <TextButton label={t('moderation.openPost')} onPress={() => openPost(content.id)} />
          )}
          {isAuthorSuspended && (
            <Tag
              tone="warning"
              icon="pause-circle-outline"
              label={t('moderation.suspension.tag')}
            />
          )}
          {canSuspend && (
            <TextButton
              tone="error"
              label={t('moderation.suspension.action')}
              onPress={() => setIsConfirmingSuspension(true)}
            />
          )}
        </View>
      </View>
      {isConfirmingSuspension && (
        <SuspendDialog user={author} onClose={() => setIsConfirmingSuspension(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingTop: spacing.xs,
  },
});
