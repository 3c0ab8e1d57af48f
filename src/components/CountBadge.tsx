import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';

type Props = { count: number; style?: StyleProp<ViewStyle> };

const MAX_COUNT = 9;

/** Lies over the corner of a button, which gives the count to screen readers itself. */
export function CountBadge({ count, style }: Props): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color="onFill" align="center" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.errorFill,
    pointerEvents: 'none',
  },
}));
