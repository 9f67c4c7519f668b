import type { MatchFormat } from '@/scoring';
import type { MatchPlayer } from '@/sync';

import { parseEntrantList } from '../entrants/parseEntrantList';

const zoe = { userId: 'zoe', displayName: 'Zoë O’Neil' };
const sameNameMembers = ['first', 'second'].map((userId) => ({ userId, displayName: 'Sam Doyle' }));

function parseList(text: string, format: MatchFormat = 'singles', entered: MatchPlayer[][] = []) {
  const { sides, ...list } = parseEntrantList({ text, format, members: [zoe, ...sameNameMembers], entered });
  return { ...list, sides: sides.map((side) => side.map(({ userId, displayName }) => userId ?? displayName)) };
}

test.each<[MatchFormat, string, string[][]]>([
  ['singles', '1. Ana\r\n\r\n2) Ben  Novak \n- 李雷\n• =1+1', [['Ana'], ['Ben Novak'], ['李雷'], ['=1+1']]],
  ['singles', 'Ana, Ben; Chen', [['Ana'], ['Ben'], ['Chen']]],
  ['singles', '1\tAna\tBello', [['Ana Bello']]],
  ['singles', "ZOE O'NEIL", [['zoe']]],
  ['singles', 'Sam Doyle', [['Sam Doyle']]],
  [
    'doubles',
    'Ana / Ben\nChen & Sandy\nEli and Zoe O’Neil',
    [
      ['Ana', 'Ben'],
      ['Chen', 'Sandy'],
      ['Eli', 'zoe'],
    ],
  ],
  ['team', 'Dog & Duck\n76ers\nAna, Ben, Chen', [['Dog & Duck'], ['76ers'], ['Ana', 'Ben', 'Chen']]],
])('reads the %s list %j', (format, text, expectedSides) => {
  expect(parseList(text, format).sides).toEqual(expectedSides);
});

test('skips those who are entered already or listed twice', () => {
  expect(parseList('Zoe O’Neil\nAna\nana', 'singles', [[zoe]])).toMatchObject({
    sides: [['Ana']],
    skippedLines: ['Zoe O’Neil', 'ana'],
  });
});

test('reports a pair with one name, and a name that is too long', () => {
  const longLine = `Ben / ${'x'.repeat(31)}`;

  expect(parseList(`Ana\n${longLine}`, 'doubles').errors).toEqual([
    { code: 'sideSize', line: 'Ana' },
    { code: 'nameTooLong', line: longLine },
  ]);
});
