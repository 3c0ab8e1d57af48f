import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChallengeResponse } from '../../../api/generated';
import { ChallengeIcon } from '../../../components/achievements/ChallengeIcon';
import { useChallengeMembership } from '../../../components/achievements/useChallengeMembership';
import { useChallengeSummary } from '../../../components/achievements/useChallengeSummary';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RatioBar } from '../../../components/charts/RatioBar';
import { Icon, type Glyph } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';

type Props = { challenge: ChallengeResponse; onClose: () => void };

function renderRule(icon: Glyph, text: string): ReactNode {
  return (
    <View style={styles.rule}>
      <Icon name={icon} color="primary" />
      <AppText color="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function ChallengeSheet({ challenge, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getCropName } = useCropCatalog();
  const summary = useChallengeSummary(challenge);
  const { toggleMembership } = useChallengeMembership(challenge);
  const { isJoined, hasEnded, metric } = challenge;
  const crops = challenge.cropTypes?.map((cropId) => getCropName(cropId)).join(', ');
  const start = formatDate(parseISO(challenge.start));
  const end = formatDate(parseISO(challenge.end));

  function submitMembership(): void {
    onClose();
    toggleMembership();
  }

  const footer = !hasEnded && (
    <Button
      label={t(`achievements.challenges.${isJoined ? 'leaveAction' : 'joinAction'}`)}
      variant={isJoined ? 'secondary' : 'primary'}
      onPress={submitMembership}
    />
  );

  return (
    <Sheet title={challenge.title} footer={footer} onClose={onClose}>
      <View style={styles.row}>
        <ChallengeIcon challenge={challenge} size={64} />
        <View style={styles.text}>
          <AppText variant="section">{summary.goalText}</AppText>
          <AppText variant="caption" color="muted">
            {`${summary.deadlineText} · ${summary.participantsText}`}
          </AppText>
        </View>
      </View>
      {isJoined && (
        <Card>
          <View style={styles.row}>
            <AppText variant="figure" style={styles.text}>
              {summary.progressText}
            </AppText>
            {summary.isCompleted && (
              <Tag tone="success" icon="checkmark" label={t('achievements.challenges.completed')} />
            )}
          </View>
          <RatioBar ratio={summary.ratio} tone="primary" />
        </Card>
      )}
      {renderRule('flag-outline', t(`achievements.challenges.rules.${metric}`))}
      {crops ? renderRule('leaf-outline', t('achievements.challenges.crops', { crops })) : null}
      {renderRule('calendar-outline', t('achievements.challenges.period', { start, end }))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
