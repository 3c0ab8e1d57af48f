import type { SessionControls } from './SessionContext';
import {
  deleteAccountCaches,
  deleteCredentials,
  readExpiredAccount,
  readSession,
  writeExpiredAccount,
  writeSession,
} from './sessionStorage';
import { buildAuthHeaders } from '../api/apiClient';
import type { AuthResponse } from '../api/generated';
import type { Services } from '../services/types';
import { createSessionStore, type AppStore } from '../store/createSessionStore';

export type ActiveSession = SessionControls & { key: string; store: AppStore };

/** Opens the stored session, and passes it and each later one to `onChange`. */
export async function restoreSession(
  services: Services,
  onChange: (activeSession: ActiveSession) => void,
): Promise<void> {
  async function startSession(session: AuthResponse): Promise<void> {
    await writeSession(services, session);
    await openSession(session);
  }

  async function openSession(
    session: AuthResponse | null,
    expiredAccount: SessionControls['expiredAccount'] = null,
  ): Promise<void> {
    const store = await createSessionStore({ services, session, onUnauthorized: expireSession });

    async function expireSession(): Promise<void> {
      store.abortRequests();
      const account = { email: session?.user.email ?? null };
      await writeExpiredAccount(services, account);
      await deleteCredentials(services);
      await openSession(null, account);
    }

    async function signOut(): Promise<void> {
      if (!session) return;
      store.abortRequests();
      // Signing out works offline too. A token that could not be revoked expires on the server.
      services.httpClient
        .post('/auth/logout', undefined, { headers: buildAuthHeaders(session.token) })
        .catch(() => undefined);
      await deleteCredentials(services);
      await openSession(null);
      await store.dispatch((_dispatch, _getState, { locks }) => locks.pull.waitForUnlock());
      await deleteAccountCaches(services, session.user.id);
    }

    onChange({ key: session?.token ?? 'anonymous', store, expiredAccount, startSession, signOut });
  }

  await openSession(await readSession(services), await readExpiredAccount(services));
}
