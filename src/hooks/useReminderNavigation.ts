import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useClock } from './useClock';
import { formatCalendarDate } from '../domain/calendarDates';
import { useServices } from '../services/ServicesContext';

/** Opens today in the Planner when a reminder is pressed. Its caller must be mounted at launch. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const getNow = useClock();
  const { reminders } = useServices();

  const openPlanner = useEffectEvent(() => {
    const params = { date: formatCalendarDate(getNow()) };
    navigation.navigate('Tabs', { screen: 'Planner', params }, { pop: true });
  });

  useEffect(() => reminders.addPressListener(() => openPlanner()), [reminders]);
}
