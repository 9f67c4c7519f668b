import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/types';

const TOKEN_KEY = 'sessionToken';

export const browserTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
