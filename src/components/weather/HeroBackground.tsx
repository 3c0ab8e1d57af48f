import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { PrimaryGradient } from '../PrimaryGradient';

type Props = { isMuted: boolean };

const HILL_PATH = 'M0 62C16 49 32 49 52 58S86 68 100 57V100H0Z';

export function HeroBackground({ isMuted }: Props): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: tones.neutral.background }]}
    >
      {!isMuted && <PrimaryGradient style={StyleSheet.absoluteFill} />}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={HILL_PATH} fill={isMuted ? colors.muted : colors.onFill} fillOpacity={0.06} />
      </Svg>
    </View>
  );
}
