import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import type { TokenStorage } from '@/services/types';
import type { KeyValueStorage } from '@/sync';

// iOS keeps the keychain after an uninstall and AsyncStorage does not, so a session needs both of its halves.
const ACCOUNT_ID_KEY = 'session.accountId';

export type Credentials = { accountId: string; token: string };

export type SessionState = {
  status: 'loading' | 'loaded' | 'unreadable';
  credentials: Credentials | null;
  /** The address typed at sign-in. It is held in memory only, so that first sign-in can offer email notifications. */
  signInEmail?: string;
  loadSession(): Promise<void>;
  startSession(credentials: Credentials, signInEmail?: string): Promise<void>;
  /** Forgets the session on this device. The account's unsynced matches stay in storage. */
  endSession(): Promise<void>;
};

export function createSessionStore(
  tokenStorage: TokenStorage,
  storage: KeyValueStorage = AsyncStorage,
): StoreApi<SessionState> {
  return createStore<SessionState>((set) => ({
    status: 'loading',
    credentials: null,

    async loadSession() {
      try {
        const [accountId, token] = await Promise.all([storage.getItem(ACCOUNT_ID_KEY), tokenStorage.readToken()]);
        set({ status: 'loaded', credentials: accountId && token ? { accountId, token } : null });
      } catch {
        set({ status: 'unreadable' });
      }
    },

    async startSession(credentials, signInEmail) {
      // In this order, a crash part-way never pairs one account's token with another's stored matches.
      await storage.removeItem(ACCOUNT_ID_KEY);
      await tokenStorage.writeToken(credentials.token);
      await storage.setItem(ACCOUNT_ID_KEY, credentials.accountId);
      set({ credentials, signInEmail });
    },

    async endSession() {
      set({ credentials: null, signInEmail: undefined });
      await Promise.all([storage.removeItem(ACCOUNT_ID_KEY), tokenStorage.deleteToken()]);
    },
  }));
}
