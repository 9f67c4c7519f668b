import { applyScoreEvent, getScoreboard, type Serve } from '..';
import { buildConfig, getScoreboardAfter, listServes, playLog } from './helpers';

const SIX_ALL = 'AAAABBBB*6';
const tennis = buildConfig('tennis');
const pickleball = buildConfig('pickleball', 'bestOf3');
const tableTennis = buildConfig('tableTennis');

const joinSides = (serves: (Serve | null)[]) => serves.map((serve) => serve?.side).join('');
const formatServer = (serve: Serve | null) => `${serve?.side}${(serve?.playerIndex ?? 0) + 1}`;

describe('tennis and padel', () => {
  test('the serve alternates by game, across sets', () => {
    expect(playLog(tennis, 'B*4 A*24').servingSide).toBe('B');
  });

  test('a tiebreak has one serve, then two each', () => {
    expect(joinSides(listServes(tennis, 'ABABABAB', SIX_ALL))).toBe('ABBAABBAA');
  });

  test.each(['AB*5 AA', 'AB*3 AAAA'])('the opener of the tiebreak %s receives first in the next set', (tiebreak) => {
    expect(playLog(tennis, `${SIX_ALL} ${tiebreak}`).servingSide).toBe('B');
  });

  test('doubles rotates A1, B1, A2, B2', () => {
    const serves = [0, 4, 8, 12, 16].map((count) => getScoreboardAfter(buildConfig('padel'), `A*${count}`).serve);

    expect(serves.map(formatServer)).toEqual(['A1', 'B1', 'A2', 'B2', 'A1']);
  });

  test('the rotation continues from a corrected partner', () => {
    const corrected = applyScoreEvent(playLog(buildConfig('padel'), ''), { type: 'serve', side: 'A', playerIndex: 1 });
    const point = { type: 'point', side: 'A', pointValue: 1 } as const;

    const afterTwoGames = Array.from({ length: 8 }, () => point).reduce(applyScoreEvent, corrected);

    expect([corrected, afterTwoGames].map((state) => formatServer(getScoreboard(state).serve))).toEqual(['A2', 'A1']);
  });

  test('even points are served from the right', () => {
    expect(listServes(tennis, 'AB').map((serve) => serve?.court)).toEqual(['right', 'left', 'right']);
  });

  test('the receivers choose the court for a golden point', () => {
    expect(getScoreboardAfter(buildConfig('padel', 'goldenPoint'), 'AB*3').serve?.court).toBeNull();
  });

  test('a correction within a game shifts the later games', () => {
    expect(playLog(tennis, 'AA serve:B AA').servingSide).toBe('A');
  });

  test('a correction within a tiebreak shifts its rotation', () => {
    expect(joinSides(listServes(tennis, 'BAB', `${SIX_ALL} A serve:A`))).toBe('AABB');
  });
});

describe('pickleball', () => {
  test('the call follows rallies B, B, A from 0-0-2', () => {
    const calls = listServes(pickleball, 'BBA').map((serve) => `${serve?.side} ${serve?.call?.join('-')}`);

    expect(calls).toEqual(['A 0-0-2', 'B 0-0-1', 'B 1-0-1', 'B 1-0-2']);
  });

  test('each game opens at 0-0-2 with the other side', () => {
    expect(getScoreboardAfter(pickleball, 'A*11').serve).toMatchObject({ side: 'B', call: [0, 0, 2], court: 'right' });
  });

  test('the partner in the right court starts each turn, and the second server serves from where they stand', () => {
    const serves = listServes(pickleball, 'ABAABBA').map((serve) => `${formatServer(serve)} ${serve?.court}`);

    expect(serves).toEqual([
      'A1 right',
      'A1 left',
      'B1 right',
      'B2 left',
      'A2 right',
      'A1 left',
      'B1 right',
      'B2 left',
    ]);
  });

  test('a singles call has no server number', () => {
    expect(getScoreboardAfter(buildConfig('pickleball', 'standard', 'singles'), 'AB').serve?.call).toEqual([0, 1]);
  });
});

describe('badminton', () => {
  test('the winner of a game opens the next', () => {
    expect(playLog(buildConfig('badminton'), 'B*21').servingSide).toBe('B');
  });

  test('the rally winner serves, from the right on an even score', () => {
    const serves = listServes(buildConfig('badminton'), 'ABB').map((serve) => `${serve?.side} ${serve?.court}`);

    expect(serves).toEqual(['A right', 'A left', 'B left', 'B right']);
  });

  test('doubles partners take turns each time their side regains the serve', () => {
    const serves = listServes(buildConfig('badminton', 'standard', 'doubles'), 'ABAB');

    expect(serves.map(formatServer)).toEqual(['A1', 'A1', 'B1', 'A2', 'B2']);
  });
});

describe('table tennis', () => {
  test('each side serves twice', () => {
    expect(joinSides(listServes(tableTennis, 'AAAAA'))).toBe('AABBAA');
  });

  test('each side serves once from 10-10', () => {
    expect(joinSides(listServes(tableTennis, 'ABA', 'AB*10'))).toBe('ABAB');
  });

  test('the first serve alternates by game', () => {
    expect(playLog(tableTennis, 'A*11').servingSide).toBe('B');
  });
});

describe('squash', () => {
  test('the rally winner serves, and no box is named', () => {
    expect(getScoreboardAfter(buildConfig('squash'), 'B').serve).toMatchObject({ side: 'B', court: null });
  });

  test('the winner of a game opens the next', () => {
    expect(playLog(buildConfig('squash'), 'A*11').servingSide).toBe('A');
  });
});

describe('racquetball', () => {
  test('doubles has one server in the first turn, then two', () => {
    const serves = listServes(buildConfig('racquetball', 'standard', 'doubles'), 'BAABB');

    expect(serves.map(formatServer)).toEqual(['A1', 'B1', 'B2', 'A2', 'A1', 'B1']);
  });

  test('level points before the tiebreaker call for a toss', () => {
    expect(playLog(buildConfig('racquetball'), 'A*15 B*15').isTossDue).toBe(true);
  });
});

describe('volleyball', () => {
  test.each([
    ['A*25', false],
    ['A*50 B*50', true],
    ['A*50 B*50 serve:B', false],
    ['A*50 B*50 A', false],
  ])('after %s, isTossDue is %s', (log, isTossDue) => {
    expect(playLog(buildConfig('volleyball'), log).isTossDue).toBe(isTossDue);
  });
});

test('basketball has no server, even after a serve event', () => {
  expect(playLog(buildConfig('basketball'), 'serve:B A').servingSide).toBeNull();
});
