import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePreview } from './PlacePreview';
import { ReportReasons } from './ReportReasons';
import type { ModeratedComment, ModeratedPlace, ModeratedPost } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ContentHeading } from '../../components/community/ContentHeading';
import { PostBody } from '../../components/community/PostBody';
import { SuspendDialog } from '../../components/community/SuspendDialog';
import { Tag } from '../../components/Tag';
import { TextButton } from '../../components/TextButton';
import { useModerationCommands } from '../../hooks/useModerationCommands';
import { spacing } from '../../theme/tokens';

type Props = { content: ModeratedPost | ModeratedComment | ModeratedPlace };

export function ModerationCard({ content }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingAction, moderateContent } = useModerationCommands();
  const [isConfirmingSuspension, setIsConfirmingSuspension] = useState(false);
  const { author, status, reports, isAuthorSuspended } = content;

  return (
    <Card role="article">
      <ContentHeading content={content} />
      {'groups' in content && <PostBody post={content} />}
      {'postId' in content && <AppText selectable>{content.text}</AppText>}
      {'openingNote' in content && <PlacePreview place={content} />}
      {reports.length > 0 && <ReportReasons reports={reports} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(status === 'hidden' ? 'moderation.restore' : 'moderation.keep')}
          isLoading={pendingAction === 'restore'}
          onPress={() => void moderateContent(content, 'restore')}
        />
        {status !== 'hidden' && (
          <Button
            variant="danger"
            label={t('moderation.hide')}
            isLoading={pendingAction === 'hide'}
            onPress={() => void moderateContent(content, 'hide')}
          />
        )}
      </ButtonRow>
      <View style={styles.links}>
        {'postId' in content && (
          <TextButton
            label={t('moderation.openPost')}
            onPress={() => navigation.navigate('PostDetail', { postId: content.postId })}
          />
        )}
        {isAuthorSuspended && (
          <Tag tone="warning" icon="pause-circle-outline" label={t('moderation.suspension.tag')} />
        )}
        {!isAuthorSuspended && !author.isDeleted && (
          <TextButton
            tone="error"
            label={t('moderation.suspension.action')}
            onPress={() => setIsConfirmingSuspension(true)}
          />
        )}
      </View>
      {isConfirmingSuspension && (
        <SuspendDialog user={author} onClose={() => setIsConfirmingSuspension(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xs,
  },
});
