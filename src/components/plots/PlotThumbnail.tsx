import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { fitToSquare } from '../../domain/projection';
import type { Plot } from '../../domain/records';
import { useTheme } from '../../theme/ThemeContext';
import { IconTile } from '../IconTile';
import { getPolygonStyle } from '../map/getPolygonStyle';
import { PathIcon } from '../PathIcon';

type Props = Pick<Plot, 'polygon' | 'kind'> & { size: number };

const KIND_GLYPHS = {
  vegetable_garden: 'sprout',
  market_garden: 'carrot',
  field: 'barley',
} as const;
const OUTLINE_RATIO = 0.76;

/** A plot's outline to scale, or the icon of its kind when it has none. */
export function PlotThumbnail({ polygon, kind, size }: Props): ReactNode {
  const theme = useTheme();
  const { fillColor, strokeColor, strokeWidth } = getPolygonStyle(theme, 'primary');
  const vertices = polygon && fitToSquare(polygon, size * OUTLINE_RATIO);
  return (
    <IconTile size={size}>
      {vertices && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size}>
            <Polygon
              points={vertices.map(({ x, y }) => `${x + size / 2},${y + size / 2}`).join(' ')}
              fill={fillColor}
              stroke={strokeColor}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      <PathIcon
        name={vertices ? 'sprout' : KIND_GLYPHS[kind]}
        size={vertices ? size / 4 : size / 2}
        color={strokeColor}
      />
    </IconTile>
  );
}
