import { createSearchFilter, getInitials, normalizeSearchText } from '@/lib/text';

it.each([
  ['  Hélène  LEFÈVRE ', 'helene lefevre'],
  ['Main-d’Œuvre', 'main d oeuvre'],
  ["main d'oeuvre", 'main d oeuvre'],
  ['Façade 12 m²', 'facade 12 m2'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

describe('createSearchFilter', () => {
  const names = ['Claire Lefèvre', 'Claire Morvan'];
  const filterNames = createSearchFilter(names, (name) => name);

  it('matches every word of the query, in any order and without accents', () => {
    expect(filterNames('lefev CLAIRE')).toEqual(['Claire Lefèvre']);
  });

  it('returns every item for a blank query', () => {
    expect(filterNames(' ')).toEqual(names);
  });
});

it.each([
  ['Claire Lefèvre', 'CL'],
  ['élodie', 'É'],
  ['SCI « Les Ormes »', 'SO'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
