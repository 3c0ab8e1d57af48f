import type { activityForm as english } from '../en/activityForm';

export const activityForm: typeof english = {};
