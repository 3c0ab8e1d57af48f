import type { planner as english } from '../en/planner';

export const planner: typeof english = {};
