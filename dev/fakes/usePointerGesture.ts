import { useEffect, useRef, type DOMAttributes, type MouseEvent } from 'react';

import type { Offset } from '../../src/domain/projection';

/** Positions are in client coordinates. */
type GestureCallbacks = {
  onPress?: (position: Offset) => void;
  onLongPress?: (position: Offset) => void;
  onDrag?: (position: Offset, previousPosition: Offset) => void;
  onDragEnd?: (position: Offset) => void;
};

type Gesture = { phase: 'press' | 'longPress' | 'drag'; position: Offset; timer?: number };

const DRAG_THRESHOLD = 4;
const LONG_PRESS_DELAY_MS = 500;

export function getClientPosition(event: MouseEvent): Offset {
  return { x: event.clientX, y: event.clientY };
}

/** Returns DOM handlers that distinguish a press, a long press and a drag. */
export function usePointerGesture({
  onPress,
  onLongPress,
  onDrag,
  onDragEnd,
}: GestureCallbacks): DOMAttributes<HTMLElement> {
  const gestureRef = useRef<Gesture | null>(null);

  function clearGesture(): void {
    window.clearTimeout(gestureRef.current?.timer);
    gestureRef.current = null;
  }

  useEffect(() => clearGesture, []);

  return {
    onPointerDown(event) {
      clearGesture();
      event.currentTarget.setPointerCapture(event.pointerId);
      const gesture: Gesture = { phase: 'press', position: getClientPosition(event) };
      if (onLongPress) {
        gesture.timer = window.setTimeout(() => {
          if (gesture.phase !== 'press') return;
          gesture.phase = 'longPress';
          onLongPress(gesture.position);
        }, LONG_PRESS_DELAY_MS);
      }
      gestureRef.current = gesture;
    },
    onPointerMove(event) {
      const gesture = gestureRef.current;
      if (!gesture || gesture.phase === 'longPress') return;
      const position = getClientPosition(event);
      const distance = Math.hypot(position.x - gesture.position.x, position.y - gesture.position.y);
      if (gesture.phase === 'press' && distance < DRAG_THRESHOLD) return;
      onDrag?.(position, gesture.position);
      gesture.phase = 'drag';
      gesture.position = position;
    },
    onPointerUp(event) {
      const phase = gestureRef.current?.phase;
      clearGesture();
      if (phase === 'press') onPress?.(getClientPosition(event));
      if (phase === 'drag') onDragEnd?.(getClientPosition(event));
    },
    onPointerCancel: clearGesture,
  };
}
