import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../api/generated';

/** Settings of this phone, whichever account is signed in. */
export type Preferences = {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** The user who has saved a profile but not yet answered the location step of onboarding. */
  locationStepUserId: string | null;
};

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  locationStepUserId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (preferences, action: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...action.payload,
    }),
  },
  selectors: { selectPreferences: (preferences) => preferences },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
