import { createFormControl } from 'react-hook-form';

import { getErrorMessage, setServerErrors } from './errorMessages';
import { createResponseError } from './errors';

function createFieldError(field: string, code: string) {
  return createResponseError(422, {
    code: 'validation_failed',
    detail: '',
    fieldErrors: [{ field, code, detail: '' }],
  });
}

function createForm() {
  const { getValues } = createFormControl({ defaultValues: { phone: '12' } });
  return { getValues, setError: jest.fn() };
}

test('an error code has a French text', () => {
  const error = createResponseError(422, { code: 'client_required', detail: 'quote has no client' });

  expect(getErrorMessage(error)).toBe('Client requis');
});

test('an error code of a newer server has the general text', () => {
  const error = createResponseError(409, { code: 'future_code', detail: '' });

  expect(getErrorMessage(error)).toBe('Un problème est survenu. Réessayez dans un instant.');
});

test('an unknown field error code has the general field text', () => {
  expect(getErrorMessage(createFieldError('id', 'uuid_parsing'))).toBe('Cette valeur n’est pas valide.');
});

test('a field error goes to the form field of the same name', () => {
  const form = createForm();

  setServerErrors(form, createFieldError('phone', 'invalid_phone'));

  expect(form.setError.mock.calls).toEqual([
    ['phone', { type: 'server', message: 'Ce numéro de téléphone n’est pas valide.' }, { shouldFocus: true }],
  ]);
});

test('an error on a field that the form lacks becomes the root error', () => {
  const form = createForm();

  setServerErrors(form, createFieldError('email', 'invalid_email'));

  expect(form.setError.mock.calls).toEqual([
    ['root', { type: 'server', message: 'Cette adresse e-mail n’est pas valide.' }],
  ]);
});
