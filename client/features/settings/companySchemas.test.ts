import { requiredIdentitySchema } from './companySchemas';

const IDENTITY = {
  legalForm: 'EI',
  siret: '123 456 782 00010',
  siretPending: false,
  address: '4 rue des Artisans, 44000 Nantes',
  vatExempt: false,
  vatNumber: 'FR11123456782',
};

function listInvalidFields(changes: object) {
  return requiredIdentitySchema.safeParse({ ...IDENTITY, ...changes }).error?.issues.map(({ path }) => path[0]);
}

test('an empty identity reports every missing field at once', () => {
  const invalidFields = listInvalidFields({ legalForm: null, siret: '', address: ' ', vatExempt: null, vatNumber: '' });

  expect(invalidFields).toEqual(['legalForm', 'siret', 'address', 'vatExempt']);
});

test('a company that charges VAT needs its VAT number', () => {
  expect(listInvalidFields({ vatNumber: '' })).toEqual(['vatNumber']);
});

test('a pending SIRET clears both numbers', () => {
  const update = requiredIdentitySchema.parse({ ...IDENTITY, siretPending: true });

  expect(update).toMatchObject({ siret: null, vatNumber: null });
});

test('an exempt company sends no VAT number', () => {
  const update = requiredIdentitySchema.parse({ ...IDENTITY, vatExempt: true });

  expect(update).toMatchObject({ vatExempt: true, vatNumber: null });
});
