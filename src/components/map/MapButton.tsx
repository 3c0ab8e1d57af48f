import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type Glyph } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  icon: Glyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isChecked?: boolean;
  isLoading?: boolean;
};

/** A round control that floats over a map. */
export function MapButton({
  icon,
  label,
  onPress,
  isChecked,
  isLoading = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isChecked && styles.checked]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color={isChecked ? 'onFill' : 'primary'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget + 4,
    height: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: colors.primaryFill, borderColor: colors.onFill },
}));
