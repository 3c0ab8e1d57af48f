/** Removes differences of case, Latin accents, apostrophe style and spacing, as the server does. */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('’', "'")
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Orders by code unit, for ids and timestamps. localeCompare is far slower on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns the items with a term that contains `query`: exact matches first, then those that start
 * with it, each group in its original order. `getTerms` returns normalized terms.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getTerms: (item: Item) => string[],
): Item[] {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return [...items];

  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const terms = getTerms(item);
    if (terms.includes(normalizedQuery)) exactMatches.push(item);
    else if (terms.some((term) => term.startsWith(normalizedQuery))) prefixMatches.push(item);
    else if (terms.some((term) => term.includes(normalizedQuery))) otherMatches.push(item);
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}

/** Joins the details that are present: "Harvest · Tunnel · 09:40". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
