import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListItem } from './listItems';
import { ReminderPrompt } from './reminders/ReminderPrompt';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Section } from '../../components/Section';
import { SyncBanners } from '../../components/SyncBanners';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { ToastSlot } from '../../components/ToastSlot';
import type { Task } from '../../domain/records';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';

type Props = { items: ListItem[]; today: string; header: ReactNode; emptyState: ReactNode };

/** FlashList's default on iOS and Android. A change of view renders every row within it. */
const DRAW_DISTANCE = 250;

export function TaskList({ items, today, header, emptyState }: Props): ReactNode {
  const navigation = useNavigation();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const { taskOverlay, toggleTask, openTaskSheet } = useTaskActions();

  // The sheet's actions would apply to the current occurrence, not to the projected one.
  function editSeries(task: Task): void {
    navigation.navigate('TaskForm', { recordId: task.id });
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === 'heading') {
      return (
        <View style={[styles.heading, item !== items[0] && styles.laterHeading]}>
          <Section title={item.title} summary={item.summary} />
        </View>
      );
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <TaskRow
          task={item.task}
          today={today}
          projectedDate={item.projectedDate}
          onToggle={toggleTask}
          onPress={item.projectedDate ? editSeries : openTaskSheet}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.kind === 'heading' ? item.title : item.task.id)}
        drawDistance={DRAW_DISTANCE}
        getItemType={(item) => item.kind}
        // The default would scroll to follow a row whose task has just been finished or postponed.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanners />
            {header}
          </View>
        }
        ListEmptyComponent={<FirstSyncGate>{emptyState}</FirstSyncGate>}
        ListFooterComponent={<ReminderPrompt today={today} />}
        ListFooterComponentStyle={styles.footer}
      />
      <ToastSlot />
      {taskOverlay}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { paddingBottom: spacing.md },
  laterHeading: { paddingTop: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
