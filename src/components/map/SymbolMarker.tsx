import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAP_SYMBOLS, type MapSymbol } from './mapSymbols';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PathIcon } from '../PathIcon';

type Props = { symbol: MapSymbol; itemCount?: number; isSelected?: boolean };

const DISC_SIZE = 38;
const HALO_WIDTH = 7;
const HALO_ALPHA_HEX = '66';

/** The content of a map marker. The margin for the halo also enlarges the touch target. */
export function SymbolMarker({ symbol, itemCount = 1, isSelected = false }: Props): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { glyph, tone } = MAP_SYMBOLS[symbol];
  const color = tones[tone].foreground;
  return (
    <View
      collapsable={false}
      style={[styles.halo, isSelected && { backgroundColor: color + HALO_ALPHA_HEX }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        <PathIcon name={glyph} size={20} color={colors.card} />
        {itemCount > 1 && (
          <AppText aria-hidden variant="label" color="card" allowFontScaling={false}>
            {`+${itemCount - 1}`}
          </AppText>
        )}
      </View>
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
