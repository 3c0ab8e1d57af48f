import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import type { ToneName } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';

type Props = { tone: ToneName; isSelected: boolean; children: ReactNode };

const DISC_SIZE = 38;
const HALO_WIDTH = 7;
const HALO_ALPHA_HEX = '66';

/** The content of a map marker. The margin for the halo also enlarges the touch target. */
export function MarkerDisc({ tone, isSelected, children }: Props): ReactNode {
  const styles = useStyles();
  const color = useTheme().tones[tone].foreground;
  return (
    <View
      collapsable={false}
      style={[styles.halo, isSelected && { backgroundColor: color + HALO_ALPHA_HEX }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: { padding: HALO_WIDTH, borderRadius: radii.pill },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.sm - 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
