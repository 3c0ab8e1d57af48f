import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionControls } from '../../auth/SessionContext';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

type Props = { step: (typeof STEPS)[number]; onBack?: () => void };

const STEPS = ['signIn', 'profile', 'location'] as const;

export function StepHeader({ step, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signOut } = useSessionControls();
  const stepIndex = STEPS.indexOf(step);

  return (
    <View style={styles.header}>
      <View style={styles.labelRow}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <AppText variant="label" color="muted" style={styles.label}>
          {t('onboarding.step', { number: stepIndex + 1, total: STEPS.length })}
        </AppText>
        {step !== 'signIn' && (
          <TextButton label={t('onboarding.switchAccount')} onPress={signOut} />
        )}
      </View>
      <View aria-hidden style={styles.segments}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.lg, paddingTop: spacing.sm },
  labelRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: -spacing.md },
  label: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.cardBorder },
  filledSegment: { backgroundColor: colors.primary },
}));
