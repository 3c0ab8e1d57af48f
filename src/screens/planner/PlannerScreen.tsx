import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarView } from './calendar/CalendarView';
import { ListView } from './ListView';
import { ReminderButton } from './reminders/ReminderButton';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';

/** `date` opens the calendar on that day. */
type Props = StaticScreenProps<{ date?: string } | undefined>;

const VIEWS = ['calendar', 'list'] as const;

export function PlannerScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  // Null follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;
  const selectDate = useCallback(
    (date: string) => setPickedDate(date === today ? null : date),
    [today],
  );

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params?.date && params !== appliedParams) {
    setAppliedParams(params);
    setView('calendar');
    selectDate(params.date);
  }

  function openTaskForm(): void {
    const dueDate = view === 'calendar' ? selectedDate : today;
    navigation.navigate('TaskForm', { prefill: { dueDate } });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Planner')} actions={<ReminderButton />} />
      <View style={styles.viewControl}>
        <SegmentedControl
          label={t('planner.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`planner.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'calendar' ? (
        <CalendarView
          today={today}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onAddTask={openTaskForm}
        />
      ) : (
        <ListView today={today} />
      )}
      <FloatingButton
        label={t('planner.addButton')}
        accessibilityLabel={t('planner.addTask')}
        onPress={openTaskForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
