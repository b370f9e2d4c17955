import { useTranslation } from 'react-i18next';

import type { Dictation } from '@/api/types';
import { Banner } from '@/components/Banner';
import { DataPlaceholder } from '@/components/DataPlaceholder';

import { DictationPage } from '../components/DictationPage';
import { useDictationCommands, useDictationResult } from '../queries';
import { useTranscriptForm } from '../useTranscriptForm';
import { TranscriptFormPage } from './TranscriptFormPage';

interface ReviewPageProps {
  dictationId: string;
  quoteId: string;
  onSubmit: () => void;
}

/** The transcript of a dictation whose lines are in `quoteId`, to read, correct and analyse again. */
export function ReviewPage({ dictationId, ...formProps }: ReviewPageProps) {
  const result = useDictationResult(dictationId);

  if (result.data) {
    return <ReviewForm dictation={result.data} {...formProps} />;
  }
  return (
    <DictationPage>
      <DataPlaceholder result={result} />
    </DictationPage>
  );
}

interface ReviewFormProps extends Omit<ReviewPageProps, 'dictationId'> {
  dictation: Dictation;
}

function ReviewForm({ dictation, quoteId, onSubmit }: ReviewFormProps) {
  const { t } = useTranslation('dictation');
  const { reanalyzeDictation } = useDictationCommands();
  const form = useTranscriptForm(dictation.transcript);

  function submitCorrection(transcript: string) {
    reanalyzeDictation(dictation, quoteId, transcript);
    onSubmit();
  }

  return (
    <TranscriptFormPage form={form} banner={<Banner message={t('form.reviewNotice')} />} onSubmit={submitCorrection} />
  );
}
