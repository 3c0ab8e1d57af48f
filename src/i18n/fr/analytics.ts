import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {};
