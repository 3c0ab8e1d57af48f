import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radii, sizes } from '../../theme/tokens';

type Props = { tone: ToneName };

const DOT_SIZE = 20;

/** The content of a map marker: a small dot inside a full-size touch target. */
export function MapDot({ tone }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].foreground;
  return (
    // A marker takes the size of its first native child, so this view must not be flattened.
    <View collapsable={false} style={styles.target}>
      <View style={[styles.dot, { backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
}));
