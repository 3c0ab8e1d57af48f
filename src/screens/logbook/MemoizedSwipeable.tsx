import { createContext, memo, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '../../theme/ThemeContext';

type Props = {
  ref: RefObject<SwipeableMethods | null>;
  onDragStart: () => void;
  onClose: () => void;
};

const ACTIONS_WIDTH = 168;

export const SwipeableContentContext = createContext<{ row?: ReactNode; actions?: ReactNode }>({});

/**
 * Reads its content from SwipeableContentContext, so that a recycled row does not render
 * Swipeable's gesture detectors and animated views again.
 */
export const MemoizedSwipeable = memo(function MemoizedSwipeable({
  ref,
  onDragStart,
  onClose,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      rightThreshold={ACTIONS_WIDTH / 4}
      onSwipeableOpenStartDrag={onDragStart}
      onSwipeableClose={onClose}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.actions}>
          <SwipeableContentContext.Consumer>
            {({ actions }) => actions}
          </SwipeableContentContext.Consumer>
        </View>
      )}
    >
      <SwipeableContentContext.Consumer>{({ row }) => row}</SwipeableContentContext.Consumer>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  actions: { width: ACTIONS_WIDTH, flexDirection: 'row' },
}));
