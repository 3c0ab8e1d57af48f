import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { ScreenActivitiesContext } from '../hooks/useScreenActivities';
import { useAppSelector } from '../store/hooks';
import { selectActivities } from '../store/recordSelectors';

type Props = { children: ReactNode };

/** The tab under a form is not frozen, and its render must not delay the form's reset or closing. */
export function ScreenActivitiesProvider({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const activities = useAppSelector(selectActivities);
  const deferredActivities = useDeferredValue(activities);

  return (
    <ScreenActivitiesContext value={isFocused ? activities : deferredActivities}>
      {children}
    </ScreenActivitiesContext>
  );
}
