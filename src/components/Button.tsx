import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { ButtonRowContext } from './ButtonRowContext';
import { Icon, type Glyph } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  plain: 'primary',
  danger: 'onFill',
  plainDanger: 'error',
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInRow = useContext(ButtonRowContext);
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isInRow && styles.fullHeight,
        variant === 'secondary' && styles.secondary,
        variant === 'danger' && styles.danger,
        style,
      ]}
    >
      {variant === 'primary' && <PrimaryGradient style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  fullHeight: { flexGrow: 1 },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.chipBorder },
  danger: { backgroundColor: colors.errorFill },
  label: { flexShrink: 1 },
}));
