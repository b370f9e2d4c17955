import { useState } from 'react';

import type { DataResult } from '@/api/dataResult';

/**
 * Narrows `result` to the `searchMatches` of the selected kind, and counts the matches of each option.
 * The option whose value is undefined selects every kind.
 */
export function useKindFilter<Item extends { kind: string }>(
  result: DataResult<Item[]>,
  searchMatches: Item[],
  options: { value: Item['kind'] | undefined; label: string }[],
) {
  const [selectedKind, setSelectedKind] = useState<Item['kind']>();
  const listMatches = (kind?: Item['kind']) => searchMatches.filter((item) => !kind || item.kind === kind);
  const list: DataResult<Item[]> = result.status === 'ready' ? { ...result, data: listMatches(selectedKind) } : result;

  return {
    list,
    filters: {
      options: options.map((option) => ({ ...option, count: result.data && listMatches(option.value).length })),
      value: selectedKind,
      onChange: setSelectedKind,
    },
  };
}
