import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { PlotKindIcon } from './PlotKindIcon';
import { fitToSquare } from '../../domain/projection';
import type { Plot } from '../../domain/records';
import { useTheme } from '../../theme/ThemeContext';
import { IconTile } from '../IconTile';
import { getPolygonStyle } from '../map/getPolygonStyle';

type Props = Pick<Plot, 'polygon' | 'kind'> & { size: number };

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
      <PlotKindIcon kind={kind} size={vertices ? size / 4 : size / 2} />
    </IconTile>
  );
}
