import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SlidingContentContext, SlidingRow } from './SlidingRow';
import { SwipeAction } from './SwipeAction';
import type { RowAction, RowCommands } from './useRowCommands';
import { ACTIONS_WIDTH, useRowSwipe } from './useRowSwipe';
import { ActivityRow } from '../../components/activity/ActivityRow';
import type { Activity } from '../../domain/records';

type Props = { activity: Activity; commands: RowCommands };

export const SwipeableActivityRow = memo(function SwipeableActivityRow({
  activity,
  commands,
}: Props): ReactNode {
  const { swipe, isSwiped } = useRowSwipe(activity.id, commands.closeOtherRow);

  function selectAction(action: RowAction | undefined): void {
    swipe.closeRow();
    action?.onSelect(activity);
  }

  const content = (
    <>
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
      {isSwiped && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => swipe.closeRow()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );

  return (
    <>
      {isSwiped && (
        <View style={styles.actions}>
          {commands.actions.map((action) => (
            <SwipeAction key={action.name} action={action} onPress={() => selectAction(action)} />
          ))}
        </View>
      )}
      <SlidingContentContext value={content}>
        <SlidingRow swipe={swipe} />
      </SlidingContentContext>
    </>
  );
});

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
  },
});
