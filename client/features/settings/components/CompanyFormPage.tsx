import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SaveFooter } from '@/components/SaveFooter';
import { StackPage } from '@/components/StackPage';
import { useToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import type { CompanyForm } from '../useCompanyForm';

interface CompanyFormPageProps<Values extends FieldValues> extends CompanyForm<Values> {
  title: string;
  children: ReactNode;
}

/** A settings screen that saves its form, then goes back. */
export function CompanyFormPage<Values extends FieldValues>({
  title,
  form,
  submitForm,
  children,
}: CompanyFormPageProps<Values>) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowNavigation } = useUnsavedChangesGuard(form.formState.isDirty);

  function handleSaved() {
    showToast({ message: t('saved'), tone: 'success' });
    allowNavigation();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <StackPage
      title={title}
      footer={<SaveFooter control={form.control} onPress={() => submitForm(handleSaved)} />}
      contentStyle={styles.content}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
