import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { createHash } from 'node:crypto';

import { appleIdentityProvider } from './appleIdentityProvider';
import { APP_CONFIG } from '../../../tests/appConfig';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
  formatFullName: ({ givenName }: { givenName: string | null }) => givenName ?? '',
}));

function requestCredential(givenName: string | null = 'Allotment 12') {
  const credential = { identityToken: 'token', authorizationCode: 'code', fullName: { givenName } };
  jest.mocked(signInAsync).mockResolvedValueOnce(credential as AppleAuthenticationCredential);
  return appleIdentityProvider.requestCredential(APP_CONFIG);
}

function rejectSignIn(code: string) {
  jest.mocked(signInAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it.each([
  [ExecutionEnvironment.Bare, true],
  [ExecutionEnvironment.StoreClient, false],
])('in the %s environment, isAvailable is %s', async (executionEnvironment, expected) => {
  Object.assign(Constants, { executionEnvironment });

  expect(await appleIdentityProvider.isAvailable(APP_CONFIG)).toBe(expected);
});

it('gives Apple the SHA-256 hex digest of the nonce that it returns', async () => {
  const credential = await requestCredential();

  const expectedDigest = createHash('sha256').update(credential!.nonce!).digest('hex');
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: expectedDigest }));
});

it('uses a new nonce for each request', async () => {
  const [first, second] = [await requestCredential(), await requestCredential()];

  expect(first?.nonce).not.toBe(second?.nonce);
});

it('returns the token, the authorization code and the name', async () => {
  expect(await requestCredential()).toMatchObject({
    identityToken: 'token',
    authorizationCode: 'code',
    displayName: 'Allotment 12',
  });
});

it('returns no name when Apple withholds it', async () => {
  expect(await requestCredential(null)).toMatchObject({ displayName: null });
});

it('resolves to null on cancel', async () => {
  rejectSignIn('ERR_REQUEST_CANCELED');

  await expect(appleIdentityProvider.requestCredential(APP_CONFIG)).resolves.toBeNull();
});

it('rejects on any other failure', async () => {
  rejectSignIn('ERR_REQUEST_FAILED');

  await expect(appleIdentityProvider.requestCredential(APP_CONFIG)).rejects.toThrow('FAILED');
});
