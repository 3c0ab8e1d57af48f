import type {
  ActivityResponse,
  ActivityType,
  GroupSummary,
  PlotResponse,
  RecordKind,
  TaskResponse,
} from '../api/generated';

type ServerField = 'ownerId' | 'revision';

export type Plot = Omit<PlotResponse, ServerField>;
export type Activity = Omit<ActivityResponse, ServerField>;
export type Task = Omit<TaskResponse, ServerField>;

/** A post until the server has it. */
export type QueuedPost = {
  id: string;
  createdAt: string;
  text: string;
  photoUrls: string[];
  activityId: string | null;
  groups: GroupSummary[];
};

/** A post goes through the queue like a record, but is only created there and has no snapshot. */
export type QueuedKind = RecordKind | 'post';

export type RecordOf<Kind extends QueuedKind> = {
  plot: Plot;
  activity: Activity;
  task: Task;
  post: QueuedPost;
}[Kind];

export const ACTIVITY_TYPES: readonly ActivityType[] = [
  'sowing',
  'harvest',
  'watering',
  'fertilizing',
  'treatment',
  'maintenance',
];
