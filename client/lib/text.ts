/** Lowercases `text`, removes its accents, expands its ligatures and turns its punctuation into single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[\s'’.,;:()/-]+/g, ' ')
    .trim();
}

/**
 * Returns a function that lists the items whose text contains every word of a query.
 * The texts are normalized here, once: memoize the result on `items`.
 */
export function createSearchFilter<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));

  return (query) => {
    const words = normalizeSearchText(query).split(' ');
    return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  };
}

/** Returns the initials of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** Puts a multiline text, such as an address, on one line. A postcode stays with its town when the line wraps. */
export function joinTextLines(text: string): string {
  return text
    .trim()
    .replace(/,?\s*\n\s*/g, ', ')
    .replace(/\b(\d{5}) /g, '$1\u00A0');
}
