import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/sync';

import type { WatchServices } from '../../watch/WatchApp';
import { getDevApiUrl } from '../apiUrl';
import { createBrowserTokenStorage } from '../services/browserTokenStorage';

const KEY_PREFIX = 'watch.';

/** The phone preview shares this origin's storage, so the watch keeps its keys apart. */
const storage: KeyValueStorage = {
  async getAllKeys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
  },
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export const previewServices: WatchServices = {
  apiUrl: getDevApiUrl(),
  tokenStorage: createBrowserTokenStorage(storage),
  storage,
};
