import { createSelector } from '@reduxjs/toolkit';

import { selectActivityById, selectTasksById } from './recordSelectors';
import type { RootState } from './types';
import type { Activity, Task } from '../domain/records';
import { compareTasks, isOpenTask } from '../domain/tasks';

/** Earliest due date first. */
export const selectTasks = createSelector([selectTasksById], (tasks) =>
  Object.values(tasks).sort(compareTasks),
);

/** Earliest due date first. Most tasks are finished, and Home does not need those sorted. */
export const selectOpenTasks = createSelector([selectTasksById], (tasks) =>
  Object.values(tasks).filter(isOpenTask).sort(compareTasks),
);

/** Returns undefined also when the linked activity has been deleted. */
export function selectLinkedActivity(state: RootState, task: Task): Activity | undefined {
  return task.activityId ? selectActivityById(state, task.activityId) : undefined;
}
