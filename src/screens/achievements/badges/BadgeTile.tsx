import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBadgeProgress } from './useBadgeProgress';
import type { BadgeResponse } from '../../../api/generated';
import { BadgeMedal } from '../../../components/achievements/BadgeMedal';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';

type Props = { badge: BadgeResponse; onPress: () => void };

export function BadgeTile({ badge, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { progressText } = useBadgeProgress(badge);
  const { code, title } = badge;
  const isEarned = badge.earnedAt !== null;
  const label = isEarned
    ? t('achievements.badges.earnedLabel', { title })
    : t('achievements.badges.lockedLabel', { title, progress: progressText });

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <BadgeMedal code={code} isEarned={isEarned} />
      <AppText variant="captionStrong" align="center" style={styles.title}>
        {title}
      </AppText>
      {!isEarned && (
        <AppText variant="caption" color="muted" align="center">
          {progressText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.3%', alignItems: 'center', paddingHorizontal: 2, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
});
