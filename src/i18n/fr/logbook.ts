import type { logbook as english } from '../en/logbook';

export const logbook: typeof english = {};
