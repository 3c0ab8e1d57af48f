import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from './Photo';

type Props = {
  url: string;
  label: string;
  width: number;
  height: number;
  /** Enables panning. A change to false resets the scale. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

/** `x` and `y` are the offset of the photo's center from that of the page. */
type Transform = { scale: number; x: number; y: number };

const IDENTITY_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 24;

export function ZoomablePhoto({
  url,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: Props): ReactNode {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY_TRANSFORM));
  }, [isZoomed, transform]);

  const clampToPage = ({ scale, x, y }: Transform): Transform => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Returns the transform at `scale` that leaves the focal point where it is on the page. */
  const scaleAroundPoint = (scale: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    return clampToPage({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  };

  const pinchGesture = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(scaleAroundPoint(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampToPage({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) transform.set(withTiming(scaleAroundPoint(DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View collapsable={false} style={styles.page}>
        <Animated.View style={animatedStyle}>
          <Photo
            url={url}
            label={label}
            size="full"
            contentFit="contain"
            style={{ width, height }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
