import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Button, type ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { DeleteDictationButton, useConfirmDeletion } from '../components/DeleteDictationButton';
import { DictationPage } from '../components/DictationPage';
import { useDictationCommands, type PendingDictationView } from '../queries';
import { useTranscriptForm } from '../useTranscriptForm';
import { TranscriptFormPage } from './TranscriptFormPage';

/** The errors that do not come from the audio itself. A rejected request has none. */
const RETRYABLE_ERRORS: PendingDictationView['error'][] = ['speech_model_unavailable', 'processing_error', null];

interface FailurePageProps {
  dictation: PendingDictationView;
  onRetry: () => void;
  onDictateAgain: () => void;
  onDiscard: () => void;
}

export function FailurePage({
  dictation: { id, error, failure, transcript },
  onRetry,
  onDictateAgain,
  onDiscard,
}: FailurePageProps) {
  const { t } = useTranslation(['dictation', 'common']);
  const confirmDeletion = useConfirmDeletion();
  const { retryDictation, discardDictation, discardSilentDictation } = useDictationCommands();
  const form = useTranscriptForm(transcript);
  const [isTyping, setIsTyping] = useState(false);

  // Once its failure has been shown, a silent recording must not stay in the quote list.
  useEffect(() => () => discardSilentDictation(id), [discardSilentDictation, id]);

  function retryAnalysis(newTranscript?: string) {
    retryDictation(id, newTranscript);
    onRetry();
  }

  async function replaceDictation() {
    const isEmpty = error === 'no_speech' && !form.getValues('transcript');
    if (isEmpty || (await confirmDeletion())) {
      discardDictation(id);
      onDictateAgain();
    }
  }

  const reason = {
    title: t(`failures.${error ?? 'processing_error'}.title`),
    message: error ? t(`failures.${error}.message`) : getErrorMessage(failure),
  };
  const deleteButton = <DeleteDictationButton dictationId={id} onDiscard={onDiscard} />;
  const dictateAction: ButtonAction = { icon: 'mic', label: t('actions.dictateAgain'), onPress: replaceDictation };
  const retryAction: ButtonAction = {
    icon: 'refresh-cw',
    label: t('common:actions.retry'),
    onPress: () => retryAnalysis(),
  };

  if (transcript !== null || isTyping) {
    return (
      <TranscriptFormPage
        form={form}
        autoFocus={isTyping}
        banner={!isTyping && <Banner tone="warning" {...reason} />}
        rightAction={deleteButton}
        secondaryAction={dictateAction}
        onSubmit={retryAnalysis}
      />
    );
  }
  return (
    <DictationPage
      rightAction={deleteButton}
      footer={
        <>
          <Button variant="outline" icon="edit-3" label={t('actions.type')} onPress={() => setIsTyping(true)} />
          <Button {...(RETRYABLE_ERRORS.includes(error) ? retryAction : dictateAction)} />
        </>
      }
    >
      <EmptyState icon={error === 'no_speech' ? 'mic-off' : 'alert-triangle'} tone="warning" {...reason} />
    </DictationPage>
  );
}
