import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { awardColors } from '../../theme/awardColors';

type Props = {
  /** From 0 to 1. */
  ratio: number;
  children: ReactNode;
};

const SIZE = 92;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const FILL_TIMING = { duration: 600 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Illustrates a value that is given as text beside it. */
export function ProgressRing({ ratio, children }: Props): ReactNode {
  const animatedRatio = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.get()),
  }));

  useEffect(() => animatedRatio.set(withTiming(ratio, FILL_TIMING)), [animatedRatio, ratio]);

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={awardColors.translucentWhite} />
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={awardColors.gold}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
