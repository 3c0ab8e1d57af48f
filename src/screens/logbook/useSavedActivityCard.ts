import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ActivityFilter } from '../../domain/activityFilters';
import { useAppSelector } from '../../store/hooks';
import { selectLastActivitySave, type ActivitySave } from '../../store/queueSlice';

type SavedActivityCardState = { activityIds?: string[]; closeCard(): void };

/**
 * Returns the activities whose save led to this screen, unless one is `topActivityId`, which is
 * already in view. A change of `filter` or of tab closes the card.
 */
export function useSavedActivityCard(
  filter: ActivityFilter,
  topActivityId: string | undefined,
): SavedActivityCardState {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [card, setCard] = useState<{ activityIds: string[]; filter: ActivityFilter }>();
  const [handledSave, setHandledSave] = useState<ActivitySave>();
  const unhandledSave = useAppSelector((state) => {
    const save = selectLastActivitySave(state);
    return isFocused && save !== handledSave ? save : undefined;
  });

  if (unhandledSave) {
    const { activityIds } = unhandledSave;
    const isInView = activityIds.some((id) => id === topActivityId);
    setHandledSave(unhandledSave);
    setCard(isInView ? undefined : { activityIds, filter });
  } else if (card && card.filter !== filter) {
    setCard(undefined);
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
    activityIds: card?.activityIds,
    closeCard: () => setCard(undefined),
  };
}
