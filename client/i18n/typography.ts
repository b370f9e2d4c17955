/** Replaces the spaces where French forbids a line break with U+00A0, so translations are typed with plain spaces. */
export function applyFrenchSpacing(text: string): string {
  return text
    .replace(/ ([:;!?»%€])/g, '\u00A0$1')
    .replace(/« /g, '«\u00A0')
    .replace(/(\d) (?=euros|jours|ans\b|m²)/g, '$1\u00A0');
}
