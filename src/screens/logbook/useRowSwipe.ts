import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type RowSwipe = {
  gesture: PanGesture;
  translateX: SharedValue<number>;
  closeRow(): void;
};

export const ACTIONS_WIDTH = 168;
const ACTIVATION_DISTANCE = 10;
/** A released row settles on the side that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.15;
const SETTLE_TIMING = { duration: 180 };

/**
 * Slides a row to the left by up to ACTIONS_WIDTH. `isSwiped` is true from the start of a drag until
 * the row has closed. Gesture Handler's Swipeable mounts two gestures and six animated views a row.
 */
export function useRowSwipe(
  recordId: string,
  onDragStart: (closeRow: () => void) => void,
): { swipe: RowSwipe; isSwiped: boolean } {
  const translateX = useSharedValue(0);
  const [isSwiped, setIsSwiped] = useState(false);

  const swipe = useMemo((): RowSwipe => {
    function closeRow(): void {
      'worklet';
      translateX.set(
        withTiming(0, SETTLE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiped, false);
        }),
      );
    }

    // The gesture's worklet retains this natively, so a reference back to `gesture` would leak.
    function handleDragStart(): void {
      setIsSwiped(true);
      onDragStart(closeRow);
    }

    const gesture = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => scheduleOnRN(handleDragStart))
      .onChange(({ changeX }) =>
        translateX.set(clamp(translateX.get() + changeX, -ACTIONS_WIDTH, 0)),
      )
      .onEnd(({ velocityX }) => {
        const projectedX = translateX.get() + velocityX * PROJECTION_SECONDS;
        if (projectedX > -ACTIONS_WIDTH / 2) closeRow();
        else translateX.set(withTiming(-ACTIONS_WIDTH, SETTLE_TIMING));
      });

    return { gesture, translateX, closeRow };
  }, [translateX, onDragStart]);

  // FlashList recycles a row, open or not, for another record.
  useLayoutEffect(() => {
    if (!isSwiped) return undefined;
    return () => {
      translateX.set(0);
      setIsSwiped(false);
    };
  }, [isSwiped, recordId, translateX]);

  return { swipe, isSwiped };
}
