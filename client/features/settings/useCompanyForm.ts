import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { setServerErrors } from '@/api/errorMessages';
import type { Company } from '@/api/types';

import { useUpdateCompany, type CompanyUpdate } from './queries';

export interface CompanyFormOptions<Values extends FieldValues> {
  schema: z.ZodType<CompanyUpdate, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
}

export interface CompanyForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, CompanyUpdate>;
  submitForm: (onSaved: (company: Company) => void) => Promise<void>;
}

/** A form whose submission updates the company and shows the server's errors on its fields. */
export function useCompanyForm<Values extends FieldValues>({
  schema,
  defaultValues,
}: CompanyFormOptions<Values>): CompanyForm<Values> {
  const form = useForm<Values, unknown, CompanyUpdate>({ resolver: zodResolver(schema), defaultValues });
  const { mutateAsync: updateCompany } = useUpdateCompany();

  function submitForm(onSaved: (company: Company) => void): Promise<void> {
    return form.handleSubmit((update) =>
      updateCompany(update).then(onSaved, (error) => setServerErrors(form, error)),
    )();
  }

  return { form, submitForm };
}
