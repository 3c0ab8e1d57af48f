import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useBadgeProgress } from './useBadgeProgress';
import type { BadgeResponse } from '../../../api/generated';
import { BadgeMedal } from '../../../components/achievements/BadgeMedal';
import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/charts/RatioBar';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import { Confetti } from '../Confetti';

type Props = { badge: BadgeResponse; onClose: () => void };

const SCALE_TIMING = { duration: 600, easing: Easing.elastic(1) };

export function BadgeSheet({ badge, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { ratio, progressText } = useBadgeProgress(badge);
  const { code, title, rule, earnedAt } = badge;
  const isEarned = earnedAt !== null;
  const scale = useSharedValue(isEarned ? 0.4 : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withTiming(1, SCALE_TIMING)), [scale]);

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <Animated.View style={[isEarned && styles.confettiArea, scaleStyle]}>
          {isEarned && <Confetti minRadius={72} maxRadius={100} pieceCount={34} />}
          <BadgeMedal code={code} isEarned={isEarned} size={128} />
        </Animated.View>
        <AppText variant="section" align="center">
          {rule}
        </AppText>
        {isEarned ? (
          <Tag
            tone="success"
            icon="checkmark"
            label={t('achievements.badges.earnedOn', { date: formatDate(new Date(earnedAt)) })}
          />
        ) : (
          <View style={styles.progress}>
            <RatioBar ratio={ratio} tone="primary" />
            <AppText color="secondary" align="center">
              {progressText}
            </AppText>
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.lg },
  confettiArea: { padding: spacing.xl + spacing.lg },
  progress: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
