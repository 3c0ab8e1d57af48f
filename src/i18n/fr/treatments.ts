import type { treatments as english } from '../en/treatments';

export const treatments: typeof english = {};
