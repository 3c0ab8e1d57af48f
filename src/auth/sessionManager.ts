import { eraseAccountData, markAccountForErasure, resumePendingErasures } from './accountErasure';
import type { SessionControls, SessionEnd } from './SessionContext';
import {
  deleteAccountCaches,
  deleteCredentials,
  readExpiredAccount,
  readSession,
  writeExpiredAccount,
  writeSession,
} from './sessionStorage';
import { buildAuthHeaders, type ApiError } from '../api/apiClient';
import type { AuthResponse } from '../api/generated';
import type { Services } from '../services/types';
import { createSessionStore, type AppStore } from '../store/createSessionStore';
import { selectUser } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';

export type ActiveSession = SessionControls & { key: string; store: AppStore };

/** Resolves once no sync step can still write to the account's storage. */
function waitForLocks(): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { locks }) =>
    Promise.all(Object.values(locks).map((lock) => lock.waitForUnlock()));
}

/** Opens the stored session, and passes it and each later one to `onChange`. */
export async function restoreSession(
  services: Services,
  onChange: (activeSession: ActiveSession) => void,
): Promise<void> {
  async function startSession(session: AuthResponse): Promise<void> {
    await writeSession(services, session);
    await openSession(session);
  }

  async function openSession(session: AuthResponse | null, lastEnd?: SessionEnd): Promise<void> {
    const store = await createSessionStore({
      services,
      session,
      // Any other 401 keeps the account's data, since its queue resumes at the next sign-in.
      onUnauthorized: (code) => (code === 'account_deleted' ? eraseAccount() : expireSession()),
    });
    let isAccountDeleted = false;

    async function expireSession(): Promise<void> {
      store.abortRequests();
      const { email, hasPassword } = selectUser(store.getState());
      const expiredAccount = { email, hasPassword };
      await writeExpiredAccount(services, expiredAccount);
      await deleteCredentials(services);
      await openSession(null, { expiredAccount });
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
      await store.dispatch(waitForLocks());
      await Promise.allSettled([
        deleteAccountCaches(services, session.user.id),
        services.downloads.deleteDownloads(),
        services.clearMediaCaches(),
      ]);
    }

    async function eraseAccount(): Promise<void> {
      if (isAccountDeleted) return;
      isAccountDeleted = true;
      const userId = selectUser(store.getState()).id;
      store.abortRequests();
      await markAccountForErasure(services, userId);
      await deleteCredentials(services);
      await openSession(null, { isAccountDeleted });
      await store.dispatch(waitForLocks());
      await eraseAccountData(services, userId);
    }

    async function deleteAccount(): Promise<ApiError | undefined> {
      const { error } = await store.dispatch((_dispatch, _getState, { apiClient }) =>
        apiClient.sendRequest({ method: 'DELETE', url: '/me' }),
      );
      if (!error) await eraseAccount();
      // The 401 of another request can start the erasure first, which aborts this request.
      return isAccountDeleted ? undefined : error;
    }

    const key = session?.token ?? 'anonymous';
    onChange({ ...lastEnd, key, store, startSession, signOut, deleteAccount });
  }

  // A failure must not block the launch. The next launch retries.
  await resumePendingErasures(services).catch(() => undefined);
  await openSession(await readSession(services), {
    expiredAccount: await readExpiredAccount(services),
  });
}
