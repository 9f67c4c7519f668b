import '@/i18n';

import {
  formatDate,
  formatDateRange,
  formatDayAndTime,
  formatDeadline,
  formatDuration,
  formatRelativeDay,
  formatTimeFromNow,
} from '../dates';

// Timestamps without an offset are local, so the expectations hold in every time zone.
const NOW = new Date('2027-01-11T23:30:00');

test('formatDate adds the year only outside the current one', () => {
  expect(formatDate('2027-03-02', NOW)).toBe('2 Mar');
  expect(formatDate('2026-12-31', NOW)).toBe('31 Dec 2026');
});

test.each([
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-11T00:00:00', 'Today'],
  ['2027-01-12T00:10:00', 'Tomorrow'],
  ['2027-01-16T10:00:00', 'Sat 16 Jan'],
])('formatRelativeDay counts calendar days: %s is %s', (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-12T18:05:00', 'tomorrow at 18:05'],
  ['2027-01-16T10:00:00', 'Sat 16 Jan at 10:00'],
])('formatDeadline reads as part of a sentence: %s is %s', (date, expected) => {
  expect(formatDeadline(date, NOW)).toBe(expected);
});

test('formatDayAndTime uses the 24-hour clock', () => {
  expect(formatDayAndTime('2027-01-12T18:05:00', NOW)).toBe('Tomorrow 18:05');
});

test.each([
  ['2027-01-16', '2027-01-16', '16 Jan'],
  ['2027-01-16', '2027-01-17', '16–17 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
])('formatDateRange(%s, %s) is %s', (start, end, expected) => {
  expect(formatDateRange(start, end, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T23:29:30', 'just now'],
  ['2027-01-11T23:25:00', '5 minutes ago'],
  ['2027-01-13T23:30:00', 'in 2 days'],
])('formatTimeFromNow(%s) is %s', (date, expected) => {
  expect(formatTimeFromNow(date, NOW)).toBe(expected);
});

test.each([
  [42, '42\u00a0min'],
  [59.9, '1\u00a0h\u00a000'],
  [66, '1\u00a0h\u00a006'],
])('formatDuration of %d minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
