import { createContext, useContext } from 'react';

import type { AuthResponse } from '../api/generated';

export type ExpiredAccount = { email: string | null };

export type SessionControls = {
  /** The account whose session the server has ended, for the sign-in screen to explain. */
  expiredAccount: ExpiredAccount | null;
  startSession(session: AuthResponse): Promise<void>;
  signOut(): Promise<void>;
};

export const SessionContext = createContext<SessionControls | null>(null);

export function useSessionControls(): SessionControls {
  const controls = useContext(SessionContext);
  if (!controls) throw new Error('useSessionControls requires a SessionProvider ancestor');
  return controls;
}
