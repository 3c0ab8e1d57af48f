import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

type Props = { height: number; width?: DimensionValue; borderRadius?: number };

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width, borderRadius = radii.field }: Props): ReactNode {
  const backgroundColor = useTheme().colors.track;
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ height, width, borderRadius, backgroundColor }, animatedStyle]} />
  );
}
