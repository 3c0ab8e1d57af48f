import floor from 'lodash/floor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Confetti } from './Confetti';
import { ProgressRing } from './ProgressRing';
import TrophyImage from '../../../assets/badges/trophy.svg';
import { AppText } from '../../components/AppText';
import { PrimaryGradient } from '../../components/PrimaryGradient';
import { useFormat } from '../../hooks/useFormat';
import { radii, spacing } from '../../theme/tokens';

type Props = {
  /** From 0 to 1. At 1, or without it, a trophy replaces the percentage. */
  ratio?: number;
  title: string;
  subtitle?: string;
  caption?: string;
};

export function ProgressHero({ ratio, title, subtitle, caption }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isCompleted = ratio === 1;

  return (
    <PrimaryGradient style={styles.hero}>
      <View>
        {isCompleted && <Confetti minRadius={53} maxRadius={60} pieceCount={21} />}
        <ProgressRing ratio={ratio ?? 0}>
          {ratio === undefined || isCompleted ? (
            <TrophyImage width={46} height={46} />
          ) : (
            <AppText variant="figure" color="onFill" allowFontScaling={false}>
              {t('achievements.percent', { number: formatNumber(floor(ratio, 2) * 100, 0) })}
            </AppText>
          )}
        </ProgressRing>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" color="onFill">
          {title}
        </AppText>
        {subtitle ? <AppText color="onFill">{subtitle}</AppText> : null}
        {caption ? (
          <AppText variant="caption" color="onFill">
            {caption}
          </AppText>
        ) : null}
      </View>
    </PrimaryGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg + spacing.xs,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2 },
});
