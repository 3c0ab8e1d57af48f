import type {
  ActivityResponse,
  ActivityType,
  PlotResponse,
  RecordKind,
  TaskResponse,
} from '../api/generated';

type ServerField = 'ownerId' | 'revision';

export type Plot = Omit<PlotResponse, ServerField>;
export type Activity = Omit<ActivityResponse, ServerField>;
export type Task = Omit<TaskResponse, ServerField>;

export type RecordOf<Kind extends RecordKind> = {
  plot: Plot;
  activity: Activity;
  task: Task;
}[Kind];

export const ACTIVITY_TYPES: readonly ActivityType[] = [
  'sowing',
  'harvest',
  'watering',
  'fertilizing',
  'treatment',
  'maintenance',
];
