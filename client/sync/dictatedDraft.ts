import type { Dictation } from '@/api/types';

import type { Draft, DraftLine } from './draft';

interface DictationMerge {
  result: Dictation;
  /** The result that the draft already received, when a corrected transcript is analysed. */
  previousResult: Dictation | null;
  /** The lines of `result`, with their ids. */
  lines: DraftLine[];
  /** Gives the value of a term that a correction removes. */
  defaultDraft: Draft;
}

/** Puts `newLines` where the dictation's former lines were, or at the end. */
function replaceDictatedLines(lines: DraftLine[], dictationId: string, newLines: DraftLine[]): DraftLine[] {
  const otherLines = lines.filter((line) => line.dictationId !== dictationId);
  const formerIndex = lines.findIndex((line) => line.dictationId === dictationId);
  const index = formerIndex === -1 ? lines.length : formerIndex;
  return [...otherLines.slice(0, index), ...newLines, ...otherLines.slice(index)];
}

/** A term that was not dictated is undefined. */
function extractTerms(result: Dictation | null): Partial<Draft> {
  return {
    clientId: result?.clientId ?? undefined,
    dictatedClientName: result?.clientName ?? undefined,
    validityDays: result?.validityDays ?? undefined,
    discountPercent: result?.discountPercent ?? undefined,
    depositPercent: result?.depositPercent ?? undefined,
  };
}

/**
 * A term that a correction leaves unchanged is not applied again, because the user may have edited it since.
 * A term that it removes returns to its default, unless the user has edited it.
 */
export function mergeDictation(draft: Draft, { result, previousResult, lines, defaultDraft }: DictationMerge): Draft {
  const terms = extractTerms(result);
  const previousTerms = extractTerms(previousResult);

  function mergeTerm<Name extends keyof Draft>(name: Name): Draft[Name] {
    if (terms[name] === previousTerms[name]) {
      return draft[name];
    }
    return terms[name] ?? (draft[name] === previousTerms[name] ? defaultDraft[name] : draft[name]);
  }

  const clientId = mergeTerm('clientId');
  return {
    ...draft,
    lines: replaceDictatedLines(draft.lines, result.id, lines),
    clientId,
    // The reverse charge is agreed with one client. For another, it would remove the VAT from the total.
    reverseCharge: draft.reverseCharge && clientId === draft.clientId,
    dictatedClientName: mergeTerm('dictatedClientName'),
    validityDays: mergeTerm('validityDays'),
    discountPercent: mergeTerm('discountPercent'),
    depositPercent: mergeTerm('depositPercent'),
  };
}
