import { createSelector } from '@reduxjs/toolkit';

import { selectActivityById, selectTasksById } from './recordSelectors';
import type { RootState } from './types';
import type { Activity, Task } from '../domain/records';
import { compareTasks, isOpenTask } from '../domain/tasks';

/** Earliest due date first. */
export const selectTasks = createSelector([selectTasksById], (tasks) =>
  Object.values(tasks).sort(compareTasks),
);

export const selectOpenTasks = createSelector([selectTasks], (tasks) => tasks.filter(isOpenTask));

/** Returns undefined also when the linked activity has been deleted. */
export function selectLinkedActivity(state: RootState, task: Task): Activity | undefined {
  return task.activityId ? selectActivityById(state, task.activityId) : undefined;
}
