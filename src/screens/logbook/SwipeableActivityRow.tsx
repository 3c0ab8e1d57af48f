import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MemoizedSwipeable, SwipeableContentContext } from './MemoizedSwipeable';
import { SwipeAction } from './SwipeAction';
import { ActivityRow } from '../../components/activity/ActivityRow';
import type { Activity } from '../../domain/records';
import { useRecordCommands } from '../../hooks/useRecordCommands';

type Props = { activity: Activity; onSwipeStart: (row: SwipeableMethods | null) => void };

export const SwipeableActivityRow = memo(function SwipeableActivityRow({
  activity,
  onSwipeStart,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  const actions = isSwiped && (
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
  );
  const row = (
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
  );

  return (
    <SwipeableContentContext value={{ row, actions }}>
      <MemoizedSwipeable ref={swipeableRef} onDragStart={handleDragStart} onClose={handleClose} />
    </SwipeableContentContext>
  );
});
