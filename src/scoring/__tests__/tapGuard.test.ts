import { createTapGuard } from '..';

test.each([
  ['ignores a second tap after 150 ms', [0, 150], [true, false]],
  ['accepts a second tap after 1 s', [0, 1000], [true, true]],
  ['measures from the last accepted tap', [0, 200, 300], [true, false, true]],
  ['accepts a tap after the clock is set back', [60_000, 0], [true, true]],
])('%s', (_name, timesMs, expected) => {
  const acceptTap = createTapGuard();

  expect(timesMs.map((timeMs) => acceptTap(timeMs))).toEqual(expected);
});
