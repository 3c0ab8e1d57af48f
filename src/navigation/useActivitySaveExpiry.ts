import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '../store/hooks';
import { activitySaveExpired } from '../store/queueSlice';

/** The logbook reveals a saved activity only if it is the first tab to be focused after the save. */
export function useActivitySaveExpiry(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(activitySaveExpired()), [dispatch]));
}
