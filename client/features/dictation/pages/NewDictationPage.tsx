import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useServices } from '@/services';
import type { DictationTarget } from '@/sync/dictationCommands';

import { useDictationCommands } from '../queries';
import { useMicrophonePermission } from '../recording/useMicrophonePermission';
import { useBlankQuoteAction } from '../useBlankQuoteAction';
import { useTranscriptForm } from '../useTranscriptForm';
import { IdlePage } from './IdlePage';
import { TranscriptFormPage } from './TranscriptFormPage';

interface NewDictationPageProps {
  target: DictationTarget;
  onRecord: () => Promise<void>;
  onSubmitText: (dictationId: string) => void;
}

/** Offers the microphone, or the text field when the user prefers it or has denied the permission. */
export function NewDictationPage({ target, onRecord, onSubmitText }: NewDictationPageProps) {
  const { t } = useTranslation('dictation');
  const { linking } = useServices();
  const { submitText } = useDictationCommands();
  const confirmDiscard = useConfirmDiscard();
  const permission = useMicrophonePermission();
  const blankQuoteAction = useBlankQuoteAction(target);
  const form = useTranscriptForm(null);
  const [isTyping, setIsTyping] = useState(false);
  const { isDirty } = form.formState;
  const isDenied = permission === 'denied';

  async function switchToMicrophone() {
    if (!isDirty || (await confirmDiscard())) {
      form.reset();
      setIsTyping(false);
    }
  }

  // `isDirty` keeps the text on screen when the permission is granted after the user has begun to type.
  if (!isTyping && !isDenied && !isDirty) {
    return (
      <IdlePage
        clientId={target.clientId}
        permission={permission}
        blankQuoteAction={blankQuoteAction}
        onRecord={onRecord}
        onType={() => setIsTyping(true)}
      />
    );
  }
  return (
    <TranscriptFormPage
      form={form}
      autoFocus={isTyping}
      banner={
        isDenied && (
          <Banner
            tone="warning"
            icon="mic-off"
            title={t('microphone.deniedTitle')}
            message={t('microphone.deniedMessage')}
            action={{ label: t('microphone.openSettings'), onPress: linking.openSettings }}
          />
        )
      }
      secondaryAction={
        isDenied ? blankQuoteAction : { icon: 'mic', label: t('actions.dictate'), onPress: switchToMicrophone }
      }
      onSubmit={(transcript) => onSubmitText(submitText(transcript, target))}
    />
  );
}
