import { keychainModule } from './nativeModuleStubs';
import { tokenStorage } from '../tokenStorage';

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

test('reads the token from the keychain', async () => {
  expect(await tokenStorage.getToken()).toBe('stored-token');
});

test('returns null when the keychain has no token', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('removeToken deletes the keychain entry', async () => {
  await tokenStorage.removeToken();

  expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'com.salonside.app.session',
  });
});

test('rejects when the keychain refuses the token', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('new-token')).rejects.toThrow('returned false');
});
