import { getPlayerKey } from '@/components/players/playerSearch';
import { SIDE_SIZES } from '@/components/players/sideSizes';
import type { MatchFormat } from '@/scoring';
import type { MatchPlayer } from '@/sync';

const MAX_NAME_LENGTH = 30;
/** A number or a bullet, as in a list copied from a chat or a document. */
const LIST_MARKER = /^\s*(?:\d+\s*[.):]|\d+\t|[-–*•])\s*/;
const ENTRANT_SEPARATORS: Record<MatchFormat, RegExp> = { singles: /[\r\n,;]/, doubles: /[\r\n]/, team: /[\r\n]/ };
// A team's name may contain "&" or "and", and a spreadsheet may hold one player's name in two cells.
const PLAYER_SEPARATORS: Record<MatchFormat, RegExp> = {
  singles: /\n/,
  doubles: /[/&+,;\t]|\sand\s/i,
  team: /[,;\t]/,
};

type ParsedList = {
  sides: MatchPlayer[][];
  /** The lines whose players are entered already, or appear earlier in the list. */
  skippedLines: string[];
  errors: { code: 'sideSize' | 'nameTooLong'; line: string }[];
};

type ParseOptions = { text: string; format: MatchFormat; members: MatchPlayer[]; entered: MatchPlayer[][] };

function getNameKey(displayName: string): string {
  return getPlayerKey({ userId: null, displayName });
}

/** A name that two members share is ambiguous, so it becomes a guest like any unknown name. */
function resolvePlayer(name: string, members: MatchPlayer[]): MatchPlayer {
  const nameKey = getNameKey(name);
  const [member, namesake] = members.filter(({ displayName }) => getNameKey(displayName) === nameKey);
  return member && !namesake ? member : { userId: null, displayName: name };
}

/** As on the server, a side is identified by each registered player, or by all its names if it has only guests. */
function getIdentityKeys(side: MatchPlayer[]): string[] {
  const userIds = side.flatMap(({ userId }) => userId ?? []);
  return userIds.length > 0 ? userIds : [side.map(getPlayerKey).sort().join('\n')];
}

function splitText(text: string, separator: RegExp): string[] {
  return text.split(separator).filter((part) => part.trim() !== '');
}

export function parseEntrantList({ text, format, members, entered }: ParseOptions): ParsedList {
  const list: ParsedList = { sides: [], skippedLines: [], errors: [] };
  const seenKeys = new Set(entered.flatMap(getIdentityKeys));
  const { min, max } = SIDE_SIZES[format];

  for (const rawLine of splitText(text, ENTRANT_SEPARATORS[format])) {
    const line = rawLine.replace(LIST_MARKER, '').trim();
    if (line === '') continue;
    const names = splitText(line, PLAYER_SEPARATORS[format]).map((name) => name.trim().replace(/\s+/g, ' '));
    const side = names.map((name) => resolvePlayer(name, members));
    const keys = getIdentityKeys(side);
    if (side.length < min || side.length > max) list.errors.push({ code: 'sideSize', line });
    else if (names.some((name) => [...name].length > MAX_NAME_LENGTH)) list.errors.push({ code: 'nameTooLong', line });
    else if (keys.some((key) => seenKeys.has(key))) list.skippedLines.push(line);
    else {
      list.sides.push(side);
      keys.forEach((key) => seenKeys.add(key));
    }
  }
  return list;
}
