import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = Pick<AccessibilityProps, 'aria-label'> & {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: Glyph;
  image?: ReactNode;
  trailingIcon?: Glyph;
};

/** Holds the longest region name in large text, and fits a small phone. */
const MAX_WIDTH = 320;

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  image,
  trailingIcon,
  ...accessibilityProps
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      {...accessibilityProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {image}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  label: { flexShrink: 1 },
}));
