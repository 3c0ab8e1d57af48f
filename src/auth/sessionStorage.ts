import type { ExpiredAccount } from './SessionContext';
import type { AuthResponse, UserResponse } from '../api/generated';
import type { Services } from '../services/types';
import { createAccountStorage, createDeviceStorage } from '../store/jsonStorage';
import { USER_KEY } from '../store/persistence';
import { QUEUE_KEY_PREFIX } from '../store/queueStorage';

const CREDENTIALS_KEY = 'v1.credentials';
const EXPIRED_ACCOUNT_KEY = 'expiredAccount';

type Credentials = { token: string; userId: string };

export async function readSession({
  secureStore,
  storage,
}: Services): Promise<AuthResponse | null> {
  // Android's keystore can fail to decrypt the value, and signing in again replaces it.
  const json = await secureStore.getItemAsync(CREDENTIALS_KEY).catch(() => null);
  if (!json) return null;

  const { token, userId }: Credentials = JSON.parse(json);
  // The iOS keychain outlives an uninstall, after which the user record is missing.
  const user = await createAccountStorage(storage, userId).readValue<UserResponse>(USER_KEY);
  return user ? { token, user } : null;
}

export async function writeSession(
  services: Services,
  { token, user }: AuthResponse,
): Promise<void> {
  const credentials: Credentials = { token, userId: user.id };
  await createAccountStorage(services.storage, user.id).writeValue(USER_KEY, user);
  await createDeviceStorage(services.storage).removeValues([EXPIRED_ACCOUNT_KEY]);
  await services.secureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials({ secureStore }: Services): Promise<void> {
  return secureStore.deleteItemAsync(CREDENTIALS_KEY);
}

/** Keeps the queue, which resumes when the same account signs in again. */
export async function deleteAccountCaches({ storage }: Services, userId: string): Promise<void> {
  const accountStorage = createAccountStorage(storage, userId);
  const keys = await accountStorage.listKeys('');
  await accountStorage.removeValues(keys.filter((key) => !key.startsWith(QUEUE_KEY_PREFIX)));
}

export function readExpiredAccount({ storage }: Services): Promise<ExpiredAccount | undefined> {
  return createDeviceStorage(storage).readValue(EXPIRED_ACCOUNT_KEY);
}

/** A failed write is ignored: the next launch then opens on the welcome screen. */
export function writeExpiredAccount({ storage }: Services, account: ExpiredAccount): Promise<void> {
  return createDeviceStorage(storage)
    .writeValue(EXPIRED_ACCOUNT_KEY, account)
    .catch(() => undefined);
}
