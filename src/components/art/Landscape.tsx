import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import NightImage from '../../../assets/illustrations/landscape-night.svg';
import DayImage from '../../../assets/illustrations/landscape.svg';
import { useTheme } from '../../theme/ThemeContext';

type Props = { style: StyleProp<ViewStyle> };

/** Fills the box that `style` gives it, cropping the overflow. */
export function Landscape({ style }: Props): ReactNode {
  const Image = useTheme().name === 'dark' ? NightImage : DayImage;
  return (
    <View aria-hidden style={style}>
      <Image width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
    </View>
  );
}
