import type { MatchFormat, Sport } from './types';

export const SPORTS = [
  'tennis',
  'padel',
  'pickleball',
  'badminton',
  'tableTennis',
  'squash',
  'racquetball',
  'basketball',
  'volleyball',
] as const satisfies readonly Sport[];

/** The formats that each sport allows, the most usual first. */
export const SPORT_FORMATS: Record<Sport, readonly [MatchFormat, ...MatchFormat[]]> = {
  tennis: ['singles', 'doubles'],
  padel: ['doubles', 'singles'],
  pickleball: ['doubles', 'singles'],
  badminton: ['singles', 'doubles'],
  tableTennis: ['singles', 'doubles'],
  squash: ['singles', 'doubles'],
  racquetball: ['singles', 'doubles'],
  basketball: ['team'],
  volleyball: ['team'],
};
