import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../theme/tokens';

export type RowContainerProps = AccessibilityProps & {
  /** Replaces the chevron of a pressable row. Pass null for neither. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** The size, spacing and press behavior that the rows of a card have in common. */
export function RowContainer({
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  children,
  ...accessibilityProps
}: RowContainerProps & { children: ReactNode }): ReactNode {
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {children}
      {trailing}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {children}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
