import type { weather as english } from '../en/weather';

export const weather: typeof english = {};
