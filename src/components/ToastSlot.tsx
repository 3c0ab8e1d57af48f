import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RegisterToastSlotContext, ToastTopContext } from '../hooks/useShowToast';
import { spacing } from '../theme/tokens';

/** Follows a screen's scrolling content, and shortens it so that a toast covers none of it. */
export function ToastSlot(): ReactNode {
  const registerSlot = useContext(RegisterToastSlotContext);
  const toastTop = useContext(ToastTopContext);
  const windowHeight = useSafeAreaFrame().height;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const viewRef = useRef<View>(null);
  const [bottom, setBottom] = useState<number>();

  useFocusEffect(
    useCallback(
      () => (bottom === undefined ? undefined : registerSlot?.(bottom)),
      [bottom, registerSlot],
    ),
  );

  function measureBottom(): void {
    viewRef.current?.measure((_x, _y, width, height, _pageX, pageY) => {
      // A screen that is not displayed has no size.
      if (width > 0) setBottom(Math.max(Math.round(windowHeight - pageY - height), 0));
    });
  }

  // The keyboard lifts a form's footer and the toast, but not this slot.
  if (toastTop === 0 || isKeyboardVisible) return null;
  const height = bottom === undefined ? 0 : Math.max(toastTop + spacing.md - bottom, 0);
  return <View ref={viewRef} onLayout={measureBottom} style={{ height }} />;
}
