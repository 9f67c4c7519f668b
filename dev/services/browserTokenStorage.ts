import type { TokenStorage } from '@/services/types';
import type { KeyValueStorage } from '@/sync';

const TOKEN_KEY = 'sessionToken';

export function createBrowserTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
