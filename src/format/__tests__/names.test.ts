import { formatSideName, getInitials } from '../names';

test.each([
  ['Maya Okafor', 'MO'],
  ['  zoë  van  O’Neil ', 'ZO'],
  ['Parkside Tennis Club (est. 1923)', 'PC'],
  ['Dave (coach)', 'D'],
  ['李雷', '李'],
  ['🎾 Al', '🎾A'],
  ['', ''],
])('getInitials(%p) is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [['Maya Okafor'], 'Maya Okafor'],
  [['Maya Okafor', 'Priya Nair'], 'Maya & Priya'],
  [['Maya Okafor', 'Priya Nair', 'Tom', 'Jon'], 'Maya, Priya +2'],
])('formatSideName(%p) is %p', (names, expected) => {
  expect(formatSideName(names)).toBe(expected);
});
