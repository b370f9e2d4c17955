import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { AppText } from '@/components/AppText';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/Sheet';

import { useCompanyForm, type CompanyFormOptions } from '../useCompanyForm';

export interface CompanySheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called instead of `onClose` after a save. It must set `visible` to `false`. */
  onSaved: (company: Company) => void;
}

interface CompanyFormSheetProps<Values extends FieldValues> extends CompanySheetProps, CompanyFormOptions<Values> {
  title: string;
  message: string;
  /** Fields that read the form with `useFormContext`. */
  children: ReactNode;
}

/** Asks for company details in the middle of another task. Each opening starts from `defaultValues`. */
export function CompanyFormSheet<Values extends FieldValues>(props: CompanyFormSheetProps<Values>) {
  return props.visible ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet<Values extends FieldValues>(props: CompanyFormSheetProps<Values>) {
  const { title, message, children, onClose, onSaved } = props;
  const { t } = useTranslation('settings');
  const { form, submitForm } = useCompanyForm(props);

  return (
    <Sheet
      visible
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveFooter control={form.control} label={t('saveAndContinue')} onPress={() => submitForm(onSaved)} />}
    >
      <AppText variant="small" tone="secondary">
        {message}
      </AppText>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
