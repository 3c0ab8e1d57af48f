import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';

type Props = {
  /** From 0 to 1. */
  ratio: number;
  /** Without a tone, the bar is gray. */
  tone?: ToneName;
};

/** Illustrates a value that is given as text beside it. */
export function RatioBar({ ratio, tone }: Props): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].foreground : colors.fieldBorder;

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: spacing.sm, borderRadius: radii.pill },
}));
