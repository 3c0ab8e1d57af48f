import type { plots as english } from '../en/plots';

export const plots: typeof english = {};
