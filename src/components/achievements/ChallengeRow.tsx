import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ChallengeIcon } from './ChallengeIcon';
import { useChallengeMembership } from './useChallengeMembership';
import { useChallengeSummary } from './useChallengeSummary';
import type { ChallengeResponse } from '../../api/generated';
import { useTheme } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { RatioBar } from '../charts/RatioBar';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { challenge: ChallengeResponse; onPress: () => void };

/** Shows the progress of a joined challenge, or else its goal and a Join button. */
export function ChallengeRow({ challenge, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, isJoined } = challenge;
  const summary = useChallengeSummary(challenge);
  const { isSaving, toggleMembership } = useChallengeMembership(challenge);
  const statusText = summary.isCompleted
    ? t('achievements.challenges.completed')
    : summary.deadlineText;

  const joinControl = isSaving ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <Chip
      label={t('achievements.challenges.join')}
      aria-label={t('achievements.challenges.joinNamed', { title })}
      onPress={toggleMembership}
    />
  );

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.button}>
        <View style={styles.heading}>
          <ChallengeIcon challenge={challenge} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="muted">
              {isJoined
                ? `${summary.progressText} · ${statusText}`
                : `${summary.goalText} · ${summary.participantsText}`}
            </AppText>
          </View>
          {isJoined && <Icon name="chevron-forward" size={18} color="muted" />}
        </View>
        {isJoined && <RatioBar ratio={summary.ratio} tone="primary" />}
      </Touchable>
      {!isJoined && joinControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: { flex: 1, gap: spacing.md, paddingVertical: spacing.lg - 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  spinner: { width: sizes.control },
});
