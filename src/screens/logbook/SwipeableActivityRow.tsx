import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MemoizedSwipeable, SwipeableContentContext } from './MemoizedSwipeable';
import { SwipeAction } from './SwipeAction';
import type { RowAction, RowCommands } from './useRowCommands';
import { ActivityRow } from '../../components/activity/ActivityRow';
import type { Activity } from '../../domain/records';

type Props = { activity: Activity; commands: RowCommands };

export const SwipeableActivityRow = memo(function SwipeableActivityRow({
  activity,
  commands,
}: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // FlashList recycles a row, open or not, for another activity.
  useLayoutEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      setIsSwiped(false);
    };
  }, [isSwiped, activity.id]);

  const handleClose = useCallback(() => setIsSwiped(false), []);
  const handleDragStart = useCallback(() => {
    setIsSwiped(true);
    commands.closeOtherRow(swipeableRef.current);
  }, [commands]);

  function selectAction(action: RowAction | undefined): void {
    swipeableRef.current?.close();
    action?.onSelect(activity);
  }

  const actions =
    isSwiped &&
    commands.actions.map((action) => (
      <SwipeAction key={action.name} action={action} onPress={() => selectAction(action)} />
    ));
  const row = (
    <ActivityRow
      activity={activity}
      dateStyle="time"
      onPress={() => {
        if (!isSwiped) commands.openActivity(activity);
      }}
      accessibilityActions={commands.actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        selectAction(commands.actions.find(({ name }) => name === nativeEvent.actionName))
      }
    />
  );

  return (
    <SwipeableContentContext value={{ row, actions }}>
      <MemoizedSwipeable ref={swipeableRef} onDragStart={handleDragStart} onClose={handleClose} />
    </SwipeableContentContext>
  );
});
