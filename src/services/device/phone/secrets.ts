import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../device.types';

/** A background sync must read its tokens while the phone is locked. No backup holds them. */
const WHILE_LOCKED = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The iOS keychain outlives an uninstall. A secret counts only with this mark, which does not. */
const markOf = (key: string) => `hasSecret:${key}`;

export const secrets: KeyValueStore = {
  async getItem(key) {
    const entry =
      (await AsyncStorage.getItem(markOf(key))) &&
      (await getGenericPassword({ service: key }));
    return entry ? entry.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, { service: key, ...WHILE_LOCKED });
    await AsyncStorage.setItem(markOf(key), 'yes');
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
    await AsyncStorage.removeItem(markOf(key));
  },
};
