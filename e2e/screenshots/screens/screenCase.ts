import type { LocalMatch } from '@/sync';

import type { AccountName } from '../demoData';

export type ScreenCase = {
  path: string;
  /** The text to type before the taps, by field label. */
  inputs?: Record<string, string>;
  /** The accessible names of the controls to tap, in order. */
  taps?: (string | RegExp)[];
  /** The text to type after the taps, into the sheet that they open. */
  sheetInputs?: Record<string, string>;
  /** Defaults to `organiser`. */
  account?: AccountName;
  /** How API requests fail once the screen opens. Use a path that the account has not loaded: cached data hides it. */
  fault?: 'pending' | 'serverError' | 'offline';
  /** The app restarts with this match on the device. */
  storedMatch?: LocalMatch;
  /** With `storedMatch`: its record is truncated, or every write after the launch fails. */
  storageFault?: 'unreadable' | 'full';
  /** The app restarts with a store whose first purchase ends this way. For `queued`, the receipt cannot be sent. */
  purchase?: 'cancelled' | 'pending' | 'error' | 'queued';
  /** The path is one of the server's pages. It replaces the app, so such cases come last. */
  isWebPage?: boolean;
};

/** Consecutive cases of one path share the screen's state, so its untouched case comes first. */
export type ScreenTable = Record<string, ScreenCase>;
