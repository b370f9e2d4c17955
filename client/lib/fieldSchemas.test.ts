import type { z } from 'zod';

import {
  allowBlank,
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  percentSchema,
  priceSchema,
  quantitySchema,
} from '@/lib/fieldSchemas';
import { formatMoney } from '@/lib/format';

function getErrorMessage(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message.replaceAll('\u00A0', ' ');
}

describe('priceSchema', () => {
  it.each([
    ['123,00', 12300],
    ['123.00', 12300],
    ['1 200,5', 120050],
    ['1\u202F200,5', 120050],
    ['45 €', 4500],
    [' 45 Euros ', 4500],
    ['12€50', 1250],
    ['1.200,50', 120050],
    ['1.200.000', 120000000],
    [',5', 50],
    ['12,', 1200],
    ['0', 0],
    ['1,15', 115],
    ['9 999 999,99', 999999999],
  ])('parses "%s" as %i cents', (text, expected) => {
    expect(priceSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['1.200', '« 1.200 » est ambigu : écrivez 1200, ou mettez une virgule.'],
    ['1.200 €', '« 1.200 » est ambigu : écrivez 1200, ou mettez une virgule.'],
    ['1,200', '2 chiffres au maximum après la virgule.'],
    ['', 'Ce champ est obligatoire.'],
    ['-5', 'Le nombre ne peut pas être négatif.'],
    ['10 000 000', 'Le maximum est de 9 999 999,99.'],
  ])('names the cause when it rejects "%s"', (text, expected) => {
    expect(getErrorMessage(priceSchema, text)).toBe(expected);
  });

  it.each(['12 50', '1e3', '0x10', ',', '1,2,3', '12€5', 'douze'])('rejects "%s" as malformed', (text) => {
    expect(getErrorMessage(priceSchema, text)).toBe('Saisissez un seul nombre, en chiffres.');
  });
});

describe('amountSchema', () => {
  it.each([0, 5, 120450, 99999999999])('parses back the formatted value of %i cents', (cents) => {
    expect(amountSchema.parse(formatMoney(cents))).toBe(cents);
  });
});

describe('quantitySchema', () => {
  it.each([
    ['2,5', '2.5'],
    ['0.125', '0.125'],
    ['1,200', '1.2'],
    ['007', '7'],
    ['99 999', '99999'],
  ])('parses "%s" as "%s"', (text, expected) => {
    expect(quantitySchema.parse(text)).toBe(expected);
  });

  it.each([
    ['0', 'Le minimum est de 0,001.'],
    ['99999,001', 'Le maximum est de 99 999.'],
    ['1,2345', '3 chiffres au maximum après la virgule.'],
  ])('names the limit that "%s" exceeds', (text, expected) => {
    expect(getErrorMessage(quantitySchema, text)).toBe(expected);
  });
});

describe('percentSchema', () => {
  it('accepts a decimal comma and a percent sign', () => {
    expect(percentSchema.parse('12,5 %')).toBe('12.5');
  });

  it('rejects a value above 100', () => {
    expect(getErrorMessage(percentSchema, '101')).toBe('Le maximum est de 100.');
  });
});

describe('createIntegerSchema', () => {
  it('parses an integer within the range', () => {
    expect(createIntegerSchema(1, 365).parse(' 30 ')).toBe(30);
  });

  it('rejects a fraction', () => {
    expect(getErrorMessage(createIntegerSchema(1, 365), '1,5')).toBe('Saisissez un nombre entier.');
  });
});

describe('createTextSchema', () => {
  it('rejects blank text', () => {
    expect(getErrorMessage(createTextSchema(5), '  ')).toBe('Ce champ est obligatoire.');
  });

  it('names the maximum length', () => {
    expect(getErrorMessage(createTextSchema(5), 'Plinthes')).toBe('5 caractères au maximum.');
  });
});

describe('allowBlank', () => {
  it('parses blank text as null', () => {
    expect(allowBlank(priceSchema).parse(' ')).toBeNull();
  });

  it('passes other text to the schema', () => {
    expect(allowBlank(priceSchema).parse('0')).toBe(0);
  });
});
