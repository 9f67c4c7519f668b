function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** The first character of the first and last words: "MO" for "Maya Okafor". A note in brackets is skipped. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(name.replace(/\s\(.*\)/, ''));
  // Destructuring iterates by code point, so an emoji is not split into half a surrogate pair.
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

/** "Maya Okafor", "Maya & Priya" or "Maya, Priya +3". */
export function formatSideName(names: readonly string[]): string {
  if (names.length <= 1) return names[0] ?? '';
  const firstNames = names.slice(0, 2).map(getFirstName);
  if (names.length === 2) return firstNames.join(' & ');
  return `${firstNames.join(', ')} +${names.length - 2}`;
}
