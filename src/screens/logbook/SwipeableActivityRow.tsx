import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeAction } from './SwipeAction';
import { ActivityRow } from '../../components/activity/ActivityRow';
import type { Activity } from '../../domain/records';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useTheme } from '../../theme/ThemeContext';

type Props = { activity: Activity; onSwipeStart: (row: SwipeableMethods | null) => void };

const ACTIONS_WIDTH = 168;

export const SwipeableActivityRow = memo(function SwipeableActivityRow({
  activity,
  onSwipeStart,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { deleteWithUndo } = useRecordCommands();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [renderedId, setRenderedId] = useState(activity.id);

  // FlashList recycles a row, open or not, for another activity.
  if (renderedId !== activity.id) {
    setRenderedId(activity.id);
    setIsSwiped(false);
  }
  useLayoutEffect(() => (isSwiped ? swipeableRef.current?.reset : undefined), [isSwiped]);

  // Swipeable rebuilds its gestures when the identity of a handler changes.
  const handleClose = useCallback(() => setIsSwiped(false), []);
  const handleDragStart = useCallback(() => {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }, [onSwipeStart]);

  function openDetail(): void {
    if (!isSwiped) navigation.navigate('ActivityDetail', { activityId: activity.id });
  }

  function editActivity(): void {
    swipeableRef.current?.close();
    navigation.navigate('ActivityForm', { recordId: activity.id });
  }

  function deleteActivity(): void {
    swipeableRef.current?.close();
    void deleteWithUndo({ kind: 'activity', record: activity }, t('logbook.deleted'));
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTIONS_WIDTH / 4}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped && (
            <>
              <SwipeAction
                icon="create-outline"
                label={t('common.edit')}
                fill="primaryFill"
                onPress={editActivity}
              />
              <SwipeAction
                icon="trash-outline"
                label={t('common.delete')}
                fill="errorFill"
                onPress={deleteActivity}
              />
            </>
          )}
        </View>
      )}
    >
      <ActivityRow
        activity={activity}
        dateStyle="time"
        onPress={openDetail}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'edit') editActivity();
          if (actionName === 'delete') deleteActivity();
        }}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { width: ACTIONS_WIDTH, flexDirection: 'row' },
});
