import type { PointValue, ScoreAction, ScoreEvent, ScoringOptions, SetScore, Side } from '@/scoring';

const BASKET_VALUES: Record<string, PointValue> = { 2: 2, 3: 3 };

function parseSide(letter?: string): Side {
  if (letter !== 'A' && letter !== 'B') throw new Error(`side must be A or B, received ${letter}`);
  return letter;
}

function parseToken(token: string): ScoreAction[] {
  const [name = '', side, serverNumber] = token.split(':');
  if (name === 'undo') return [{ type: 'undo' }];
  if (name === 'end') return [{ type: 'periodEnd' }];
  if (name === 'timeout') return [{ type: 'timeout', side: parseSide(side) }];
  if (name === 'serve') {
    const serve = { type: 'serve', side: parseSide(side) } as const;
    return [serverNumber ? { ...serve, serverNumber: serverNumber === '1' ? 1 : 2 } : serve];
  }
  const [letters = '', value = ''] = name.split('+');
  return [...letters].map((letter) => ({
    type: 'point',
    side: parseSide(letter),
    pointValue: BASKET_VALUES[value] ?? 1,
  }));
}

/** Parses a log such as "serve:B AAAB*3 undo". docs/scoring.md describes the notation. */
export function parseLog(log: string): ScoreAction[] {
  return (log.match(/\S+/g) ?? []).flatMap((word) => {
    const [token = '', count = '1'] = word.split('*');
    return Array.from({ length: Number(count) }, () => parseToken(token)).flat();
  });
}

/** The events that `device` would have recorded for `log`. Equal arguments give equal events. */
export function buildLog(log: string, device: ScoreEvent['device'] = 'phone'): ScoreEvent[] {
  return parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device, at: '2027-01-11T10:00:00Z' }));
}

/** Parses a score such as "6-4 7-6(7-5)". */
export function parseScore(options: ScoringOptions, score: string): SetScore[] {
  return [...score.matchAll(/(-?\d+)-(\d+)(?:\((\d+)-(\d+)\))?/g)].map((match, index) => {
    const [scoreA = 0, scoreB = 0, pointsA = 0, pointsB = 0] = match.slice(1).map((digits) => Number(digits ?? 0));
    return options.kind === 'sets'
      ? { index, gamesA: scoreA, gamesB: scoreB, pointsA, pointsB, tiebreak: match[3] !== undefined }
      : { index, gamesA: 0, gamesB: 0, pointsA: scoreA, pointsB: scoreB, tiebreak: false };
  });
}
