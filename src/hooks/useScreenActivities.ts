import { createContext, useContext } from 'react';

import type { Activity } from '../domain/records';

export const ScreenActivitiesContext = createContext<Activity[] | null>(null);

/** Newest first. While the screen lacks the focus, a change arrives when the app is idle. */
export function useScreenActivities(): Activity[] {
  const activities = useContext(ScreenActivitiesContext);
  if (!activities)
    throw new Error('useScreenActivities requires a ScreenActivitiesProvider ancestor');
  return activities;
}
