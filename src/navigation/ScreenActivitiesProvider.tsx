import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ScreenActivitiesContext } from '../hooks/useScreenActivities';
import { runWhenIdle } from '../services/runWhenIdle';
import { useAppSelector } from '../store/hooks';
import { selectActivities } from '../store/recordSelectors';

type Props = { children: ReactNode };

/** The tab under a form is not frozen, and its render must not delay the form's reset or closing. */
export function ScreenActivitiesProvider({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const activities = useAppSelector(selectActivities);
  const [screenActivities, setScreenActivities] = useState(activities);
  if (isFocused && screenActivities !== activities) setScreenActivities(activities);

  const applyLatestActivities = useEffectEvent(() => setScreenActivities(activities));
  useEffect(() => {
    if (screenActivities !== activities) runWhenIdle(() => applyLatestActivities());
  }, [screenActivities, activities]);

  return <ScreenActivitiesContext value={screenActivities}>{children}</ScreenActivitiesContext>;
}
