import { parseLog } from '@test/scoreNotation';

import { getMatchBreakdown, getMatchStatistics, type Sport } from '..';
import { buildConfig } from './helpers';

const getBreakdown = (sport: Sport, log: string) => getMatchBreakdown(buildConfig(sport), parseLog(log));
const getStatistics = (sport: Sport, log: string) => getMatchStatistics(buildConfig(sport), parseLog(log));

describe('breakdown', () => {
  test('lists a hold, a break and an unfinished game', () => {
    expect(getBreakdown('tennis', 'A*8 B')[0]?.games).toMatchObject([
      { servingSide: 'A', winner: 'A', isBreak: false, gamesAfter: { A: 1, B: 0 } },
      { servingSide: 'B', winner: 'A', isBreak: true, gamesAfter: { A: 2, B: 0 } },
      { servingSide: 'A', winner: null, isBreak: false, gamesAfter: { A: 2, B: 0 } },
    ]);
  });

  test('gives the score after each point, without undone ones', () => {
    const points = getBreakdown('tennis', 'AB undo AAA')[0]?.games[0]?.points;

    expect(points?.map(({ labels }) => labels?.A)).toEqual(['15', '30', '40', undefined]);
  });

  test('ends a tiebreak on its final points', () => {
    const tiebreak = getBreakdown('tennis', 'AAAABBBB*6 AB*5 AA')[0]?.games.at(-1);

    expect(tiebreak).toMatchObject({ isTiebreak: true, gamesAfter: { A: 7, B: 6 } });
    expect(tiebreak?.points.at(-1)).toMatchObject({ labels: { A: '7', B: '5' }, stakes: { A: 'setPoint' } });
  });

  test('holds one game per set outside tennis and padel', () => {
    expect(getBreakdown('squash', 'A*11 BB').map(({ games }) => games.map(({ points }) => points.length))).toEqual([
      [11],
      [2],
    ]);
  });
});

describe('statistics', () => {
  test('momentum is the running lead of side A', () => {
    expect(getStatistics('basketball', 'A+2 B+3 end A').momentum).toEqual([0, 2, -1, 0]);
  });

  test('points after the win are not counted', () => {
    expect(getStatistics('pickleball', 'A*11 BB').pointsWon).toEqual({ A: 11, B: 0 });
  });

  test('serve points are counted for the side that served', () => {
    expect(getStatistics('tennis', 'ABAAA BA').servePoints).toEqual({
      A: { won: 4, played: 5 },
      B: { won: 1, played: 2 },
    });
  });

  test('break points count chances and conversions', () => {
    expect(getStatistics('tennis', 'BBBAAB').breakPoints).toEqual({
      A: { won: 0, played: 0 },
      B: { won: 1, played: 3 },
    });
  });

  test('a set point on return is also a break point', () => {
    expect(getStatistics('tennis', 'A*24').breakPoints?.A).toEqual({ won: 3, played: 3 });
  });

  test('the longest run continues across games', () => {
    expect(getStatistics('tennis', 'BB A*6 B A').longestRun).toEqual({ A: 6, B: 2 });
  });

  test('basketball has no serve or break points', () => {
    expect(getStatistics('basketball', 'A')).toMatchObject({ servePoints: null, breakPoints: null });
  });
});
