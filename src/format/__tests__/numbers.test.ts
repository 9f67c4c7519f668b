import { formatOrdinal, formatSigned } from '../numbers';

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '30th', '102nd', '111th'])(
  'formatOrdinal gives %s',
  (expected) => {
    expect(formatOrdinal(parseInt(expected, 10))).toBe(expected);
  },
);

test.each([
  [18, '+18'],
  [-11, '−11'],
  [0, '0'],
  [-0.3, '0'],
])('formatSigned(%d) is %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});
