import { normalizeSearchText } from '@/lib/text';

/** Sorts without regard to case or accents. Intl.Collator is avoided: Hermes makes a native call per comparison. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeSearchText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
