import mapValues from 'lodash/mapValues';

import { createThemedStyles } from './ThemeContext';

/** Returns the background style of each tone. */
export const useToneBackgrounds = createThemedStyles(({ tones }) =>
  mapValues(tones, ({ background }) => ({ backgroundColor: background })),
);
