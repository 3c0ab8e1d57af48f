import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {};
