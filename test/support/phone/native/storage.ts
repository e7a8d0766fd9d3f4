import { nativeError } from './common';

/** After the native modules of AsyncStorage and react-native-keychain. */
export function createStorage({ os }) {
  const settings = new Map();
  const keychain = new Map();

  const RNCAsyncStorage = {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map(key => [key, settings.get(key) ?? null]),
      ),
    multiSet(pairs, done) {
      pairs.forEach(([key, value]) => settings.set(key, value));
      done(null);
    },
    multiRemove(keys, done) {
      keys.forEach(key => settings.delete(key));
      done(null);
    },
  };

  const RNKeychainManager = {
    async setGenericPasswordForOptions(options, username, password) {
      keychain.set(options.service, { ...options, username, password });
      return { service: options.service };
    },
    async getGenericPasswordForOptions({ service }) {
      const entry = keychain.get(service);
      const needsUnlock =
        os === 'ios'
          ? /WhenUnlocked|WhenPasscodeSet/.test(entry?.accessible)
          : ['KeystoreAESGCM', 'KeystoreRSAECB'].includes(entry?.storage);
      if (storage.isLocked && needsUnlock) {
        throw nativeError('E_INTERACTION_NOT_ALLOWED');
      }
      return entry ?? false;
    },
    resetGenericPasswordForOptions: async ({ service }) =>
      keychain.delete(service),
  };

  const storage = {
    settings,
    keychain,
    isLocked: false,
    reinstall() {
      settings.clear();
      if (os === 'android') {
        keychain.clear();
      }
    },
    modules: { RNCAsyncStorage, RNKeychainManager },
  };
  return storage;
}
