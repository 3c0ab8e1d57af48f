import type { AuthResponse, UserResponse } from '../api/generated';
import type { Services } from '../services/types';
import { createAccountStorage } from '../store/jsonStorage';
import { USER_KEY } from '../store/persistence';
import { QUEUE_KEY_PREFIX } from '../store/queueStorage';

const CREDENTIALS_KEY = 'v1.credentials';

type Credentials = { token: string; userId: string };

export async function readSession({
  secureStore,
  storage,
}: Services): Promise<AuthResponse | null> {
  // Android cannot decrypt a value that a backup restored from another phone.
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
