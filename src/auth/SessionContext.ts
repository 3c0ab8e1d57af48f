import { createContext, useContext } from 'react';

import type { ApiError } from '../api/apiClient';
import type { AuthResponse, UserResponse } from '../api/generated';

export type ExpiredAccount = Pick<UserResponse, 'email' | 'hasPassword'>;

/** How the last session ended, for the sign-in screens to explain. Empty after a sign-out. */
export type SessionEnd = { expiredAccount?: ExpiredAccount; isAccountDeleted?: boolean };

export type SessionControls = SessionEnd & {
  startSession(session: AuthResponse): Promise<void>;
  signOut(): Promise<void>;
  /** Also erases the account's data on this phone. Resolves to the error of a failed request. */
  deleteAccount(): Promise<ApiError | undefined>;
};

export const SessionContext = createContext<SessionControls | null>(null);

export function useSessionControls(): SessionControls {
  const controls = useContext(SessionContext);
  if (!controls) throw new Error('useSessionControls requires a SessionProvider ancestor');
  return controls;
}
