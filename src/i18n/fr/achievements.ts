import type { achievements as english } from '../en/achievements';

export const achievements: typeof english = {};
