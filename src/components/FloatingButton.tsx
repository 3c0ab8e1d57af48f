import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { TOAST_BOTTOM_OFFSET } from './ToastHost';
import { Touchable } from './Touchable';
import { useTabBarHeight } from '../hooks/useBottomInset';
import { ToastHeightContext } from '../hooks/useToast';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = { label: string; accessibilityLabel: string; onPress: () => void };

/** The "+ label" button of a screen. It moves up while a toast shows. */
export function FloatingButton({ label, accessibilityLabel, onPress }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const toastHeight = useContext(ToastHeightContext);

  const toastTop = toastHeight > 0 ? TOAST_BOTTOM_OFFSET + toastHeight : 0;
  const bottom = Math.max(insets.bottom + toastTop - tabBarHeight, 0) + spacing.lg;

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
