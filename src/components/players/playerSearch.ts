import type { MatchPlayer } from '@/sync';

/** Lower-cases a name and strips its accents and spare spaces, so that "zoe " finds "Zoë". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Identifies a registered player by id and a guest by name. */
export function getPlayerKey({ userId, displayName }: MatchPlayer): string {
  return userId ?? `guest:${normalizeName(displayName)}`;
}

type SearchOptions = { candidates: MatchPlayer[]; excluded: MatchPlayer[]; searchText: string };

/** Returns each candidate whose name contains `searchText` once, in the order of `candidates`. */
export function searchPlayers({ candidates, excluded, searchText }: SearchOptions): MatchPlayer[] {
  const searchTerm = normalizeName(searchText);
  const playersByKey = new Map(candidates.map((player) => [getPlayerKey(player), player]));
  excluded.forEach((player) => playersByKey.delete(getPlayerKey(player)));
  return [...playersByKey.values()].filter(({ displayName }) => normalizeName(displayName).includes(searchTerm));
}
