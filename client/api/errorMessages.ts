import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n';

import { isApiFailure } from './errors';

function getFieldErrorMessage(code: string): string {
  return i18n.t(`errors:fields.${code}`, { defaultValue: i18n.t('errors:invalidField') });
}

/** Returns the French text for an `ApiError` or `ApiFailure`, and a general one for any other value. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors:unknown');
  if (!isApiFailure(error)) {
    return defaultValue;
  }
  const [fieldError] = error.fieldErrors;
  // The server can be newer than the app, and answer with a code that has no text yet.
  return fieldError ? getFieldErrorMessage(fieldError.code) : i18n.t(`errors:codes.${error.code}`, { defaultValue });
}

/**
 * Shows the server's field errors on the fields of `form` that have the same name. Any other error becomes
 * `formState.errors.root.message`, which the form must display.
 */
export function setServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = isApiFailure(error) ? error.fieldErrors : [];
  const formFieldErrors = fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
  formFieldErrors.forEach(({ field, code }, index) => {
    const message = getFieldErrorMessage(code);
    form.setError(field as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  if (formFieldErrors.length === 0) {
    form.setError('root', { type: 'server', message: getErrorMessage(error) });
  }
}
