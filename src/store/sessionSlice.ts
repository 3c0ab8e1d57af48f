import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { api, type AuthResponse, type UnitSystem, type UserResponse } from '../api/generated';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as AuthResponse | null,
  reducers: {},
  extraReducers(builder) {
    const { getCurrentUser, updateCurrentUser } = api.endpoints;
    builder.addMatcher(
      isAnyOf(getCurrentUser.matchFulfilled, updateCurrentUser.matchFulfilled),
      (session, { payload: user }) => {
        if (session && !isEqual(session.user, user)) session.user = user;
      },
    );
  },
  selectors: {
    selectSession: (session) => session,
    /** For the screens behind sign-in, where a store always has its user. */
    selectUser(session): UserResponse {
      if (!session) throw new Error('selectUser requires a signed-in session');
      return session.user;
    },
    selectUnitSystem: (session): UnitSystem => session?.user.unitSystem ?? 'metric',
  },
});

export const { selectSession, selectUser, selectUnitSystem } = sessionSlice.selectors;
