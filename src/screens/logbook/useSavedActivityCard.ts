import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ActivityFilter } from '../../domain/activityFilters';
import { useAppSelector } from '../../store/hooks';
import { selectLastActivitySave, type ActivitySave } from '../../store/queueSlice';

type SavedActivityCardState = { activityId?: string; closeCard(): void };

/**
 * Returns the activity whose save led to this screen, unless `isRowVisible` accepts it. A change of
 * `filter` or of tab closes the card.
 */
export function useSavedActivityCard(
  filter: ActivityFilter,
  isRowVisible: (activityId: string) => boolean,
): SavedActivityCardState {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [card, setCard] = useState<{ activityId: string; filter: ActivityFilter }>();
  const [handledSave, setHandledSave] = useState<ActivitySave>();
  const unhandledSave = useAppSelector((state) => {
    const save = selectLastActivitySave(state);
    return isFocused && save !== handledSave ? save : undefined;
  });

  if (unhandledSave) {
    const { activityId } = unhandledSave;
    setHandledSave(unhandledSave);
    setCard(isRowVisible(activityId) ? undefined : { activityId, filter });
  }

  useEffect(
    () =>
      navigation.addListener('blur', ({ target }) => {
        const tabs = navigation.getState();
        if (tabs?.routes[tabs.index]?.key !== target) setCard(undefined);
      }),
    [navigation],
  );

  return {
    activityId: card?.filter === filter ? card.activityId : undefined,
    closeCard: () => setCard(undefined),
  };
}
