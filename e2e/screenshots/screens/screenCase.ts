import type { AccountName } from '../demoData';

export type ScreenCase = {
  path: string;
  /** The text to type before the taps, by field label. */
  inputs?: Record<string, string>;
  /** The accessible names of the controls to tap, in order. */
  taps?: (string | RegExp)[];
  /** Defaults to `organiser`. */
  account?: AccountName;
  /** How API requests fail once the screen opens. Use a path that the account has not loaded: cached data hides it. */
  fault?: 'pending' | 'serverError' | 'offline';
};

/** Consecutive cases of one path share the screen's state, so its untouched case comes first. */
export type ScreenTable = Record<string, ScreenCase>;
