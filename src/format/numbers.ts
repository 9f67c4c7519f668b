const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "23rd". Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** "+18", "−11" (with a true minus sign) or "0", rounded to a whole number. */
export function formatSigned(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  if (magnitude === 0) return '0';
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** "65%" for a `ratio` of 0.65. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** "34–18" */
export function formatScorePair(first: number | string, second: number | string): string {
  return `${first}–${second}`;
}
