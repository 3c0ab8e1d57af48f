import { createContext, memo, type ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { RowSwipe } from './useRowSwipe';
import { createThemedStyles } from '../../theme/ThemeContext';

type Props = { swipe: RowSwipe };

export const SlidingContentContext = createContext<ReactNode>(null);

/**
 * Reads its content from SlidingContentContext, so that a recycled row does not configure its
 * gesture and its animated view again.
 */
export const SlidingRow = memo(function SlidingRow({
  swipe: { gesture, translateX },
}: Props): ReactNode {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.row, slideStyle]}>
        <SlidingContentContext.Consumer>{(content) => content}</SlidingContentContext.Consumer>
      </Animated.View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({ row: { backgroundColor: colors.card } }));
