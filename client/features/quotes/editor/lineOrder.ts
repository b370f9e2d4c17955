import type { DraftLine } from '@/sync/draft';

export function removeLine(lines: DraftLine[], lineId: string): DraftLine[] {
  return lines.filter(({ id }) => id !== lineId);
}

/** Puts `line` at `index`, and removes any other line that has its id. */
export function upsertLine(lines: DraftLine[], line: DraftLine, index: number): DraftLine[] {
  const otherLines = removeLine(lines, line.id);
  return [...otherLines.slice(0, index), line, ...otherLines.slice(index)];
}

export function moveLine(lines: DraftLine[], lineId: string, index: number): DraftLine[] {
  const line = lines.find(({ id }) => id === lineId);
  return line ? upsertLine(lines, line, index) : lines;
}
