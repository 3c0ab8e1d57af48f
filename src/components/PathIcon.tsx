import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ICON_PATHS } from './iconPaths';

type Props = { name: keyof typeof ICON_PATHS; size: number; color: string };

/** Draws the farming icons that Ionicons lacks, without a second icon font in the bundle. */
export const PathIcon = memo(function PathIcon({ name, size, color }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={ICON_PATHS[name]} fill={color} />
    </Svg>
  );
});
