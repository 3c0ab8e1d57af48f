import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import type { Offset } from '../../src/domain/projection';
import { useTheme } from '../../src/theme/ThemeContext';
import { spacing } from '../../src/theme/tokens';

type Props = { metersPerPixel: number; gridOrigin: Offset; isSatellite: boolean };

const MAX_CELL_SIZE = 110;
const SATELLITE_COLOR = '#46553A';
const GRID_ALPHA_HEX = '1A';

/** Returns the largest 1, 2 or 5 times a power of ten that is at most `maxMeters`. */
function getScaleMeters(maxMeters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  return ([5, 2].find((step) => step * magnitude <= maxMeters) ?? 1) * magnitude;
}

/** A grid in place of tiles, with a scale bar as long as one cell. */
export function FakeMapBackground({ metersPerPixel, gridOrigin, isSatellite }: Props): ReactNode {
  const { colors } = useTheme();
  const scaleMeters = getScaleMeters(MAX_CELL_SIZE * metersPerPixel);
  const cellSize = Math.round(scaleMeters / metersPerPixel);
  const color = isSatellite ? 'onFill' : 'secondary';
  const gridLine = `${colors[color]}${GRID_ALPHA_HEX} 1px, transparent 1px`;
  return (
    <>
      <div
        style={{
          position: 'absolute',
          inset: 0,
          backgroundColor: isSatellite ? SATELLITE_COLOR : colors.track,
          backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
          backgroundSize: `${cellSize}px ${cellSize}px`,
          backgroundPosition: `${Math.round(gridOrigin.x % cellSize)}px ${Math.round(gridOrigin.y % cellSize)}px`,
        }}
      />
      <View style={[styles.scaleBar, { width: cellSize, borderColor: colors[color] }]}>
        <AppText variant="tag" color={color} numberOfLines={1} style={styles.scaleLabel}>
          {scaleMeters >= 1000 ? `${scaleMeters / 1000} km` : `${scaleMeters} m`}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scaleBar: { position: 'absolute', left: spacing.lg, bottom: spacing.md, borderBottomWidth: 2 },
  scaleLabel: { minWidth: MAX_CELL_SIZE },
});
