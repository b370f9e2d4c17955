import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { spacing } from '@/constants/theme';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useCompanyTrade } from '@/session';

import { DictationPage } from '../components/DictationPage';
import type { TranscriptForm } from '../useTranscriptForm';

interface TranscriptFormPageProps {
  form: TranscriptForm;
  banner?: ReactNode;
  autoFocus?: boolean;
  rightAction?: ReactNode;
  secondaryAction?: ButtonAction;
  onSubmit: (transcript: string) => void;
}

/** The form that takes a new text, or corrects the transcript that `form` started with. */
export function TranscriptFormPage({
  form: { control, handleSubmit },
  banner,
  autoFocus,
  rightAction,
  secondaryAction,
  onSubmit,
}: TranscriptFormPageProps) {
  const { t } = useTranslation('dictation');
  const trade = useCompanyTrade();
  const { isDirty, defaultValues } = useFormState({ control });
  const isCorrection = Boolean(defaultValues?.transcript);
  useUnsavedChangesGuard(isDirty);

  return (
    <DictationPage
      rightAction={rightAction}
      contentStyle={styles.content}
      footer={
        <Button
          label={t(isCorrection ? 'actions.reanalyze' : 'actions.analyze')}
          onPress={handleSubmit(({ transcript }) => onSubmit(transcript))}
        />
      }
    >
      {banner}
      <FormTextField
        control={control}
        name="transcript"
        label={t(isCorrection ? 'form.transcriptLabel' : 'form.label')}
        help={isCorrection ? undefined : t('form.help')}
        placeholder={trade && t('form.placeholder', { example: trade.examplePhrase })}
        autoFocus={autoFocus}
        multiline
        numberOfLines={7}
      />
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </DictationPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
