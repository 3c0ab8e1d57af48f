import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { awardColors } from '../../theme/awardColors';

type Props = {
  /** Distances of the pieces from the center of the parent view. */
  minRadius: number;
  maxRadius: number;
  pieceCount: number;
};

/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PIECE_LENGTH = 7;

export function Confetti({ minRadius, maxRadius, pieceCount }: Props): ReactNode {
  const center = maxRadius + 2 * PIECE_LENGTH;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View>
        <Svg width={2 * center} height={2 * center}>
          {Array.from({ length: pieceCount }, (_, index) => {
            const radius = minRadius + ((maxRadius - minRadius) * index) / pieceCount;
            const x = Math.round(center + radius * Math.cos(index * GOLDEN_ANGLE));
            const y = Math.round(center + radius * Math.sin(index * GOLDEN_ANGLE));
            return (
              <Rect
                key={index}
                width={index % 3 === 0 ? 4 : PIECE_LENGTH}
                height={4}
                rx={1.5}
                fill={awardColors.confetti[index % awardColors.confetti.length]}
                transform={`translate(${x} ${y}) rotate(${index * 50}) translate(-3 -2)`}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
