import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Touchable } from './Touchable';
import { useBottomInset, useToastInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = { label: string; accessibilityLabel: string; onPress: () => void };

/** The "+ label" button of a screen. It moves up while a toast shows. */
export function FloatingButton({ label, accessibilityLabel, onPress }: Props): ReactNode {
  const styles = useStyles();
  const bottom = Math.max(useBottomInset(), useToastInset()) + spacing.lg;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <PrimaryGradient style={styles.content}>
        <Icon name="add" size={22} color="onFill" />
        <AppText variant="section" color="onFill">
          {label}
        </AppText>
      </PrimaryGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.pill,
    // Separates the button from a card that has the same gradient.
    borderWidth: 2,
    borderColor: colors.page,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
  },
}));
