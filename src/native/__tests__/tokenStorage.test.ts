import { keychainModule } from './nativeModuleStubs';
import { createFakeKeyValueStorage } from '../../../dev/testing/fakes/fakeStorage';
import { createTokenStorage } from '../tokenStorage';

let storage;
let tokenStorage;

beforeEach(() => {
  storage = createFakeKeyValueStorage();
  tokenStorage = createTokenStorage(storage);
});

test('stores the token in the keychain of this device only', async () => {
  await tokenStorage.setToken('new-token');

  expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'com.salonside.app.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'session',
    'new-token',
  );
});

test('reads the token after a restart', async () => {
  await tokenStorage.setToken('stored-token');

  expect(await createTokenStorage(storage).getToken()).toBe('stored-token');
});

test('discards a token that an earlier install left in the keychain', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'com.salonside.app.session',
  });
});

test('returns null when the keychain has lost the token', async () => {
  await tokenStorage.setToken('stored-token');
  keychainModule.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('returns null after removeToken', async () => {
  await tokenStorage.setToken('stored-token');

  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('rejects when the keychain refuses the token', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('new-token')).rejects.toThrow('returned false');
});
