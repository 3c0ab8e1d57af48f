import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore } from './createSessionStore';
import type { RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Calls `listener` for each action of `actionCreator` while the component is mounted. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const store = useAppStore();
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () => store.startListening({ actionCreator, effect: ({ payload }) => handlePayload(payload) }),
    [store, actionCreator],
  );
}
