import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import type { RootScreenProps } from '@/navigation/routes';
import type { DictationTarget } from '@/sync/dictationCommands';

import { DictationPage } from '../components/DictationPage';
import { AnalysisPage } from '../pages/AnalysisPage';
import { FailurePage } from '../pages/FailurePage';
import { NewDictationPage } from '../pages/NewDictationPage';
import { RecordingPage } from '../pages/RecordingPage';
import { ReviewPage } from '../pages/ReviewPage';
import { WaitingPage } from '../pages/WaitingPage';
import { useDictationProgress, type PendingDictationView } from '../queries';
import { useRecordingSession } from '../recording/useRecordingSession';

/** `quoteId` appends to a draft, `dictationId` opens a pending dictation, and both open a completed one's text. */
export function DictationScreen({ route: { params = {} }, navigation }: RootScreenProps<'Dictation'>) {
  const { t } = useTranslation('dictation');
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [target, setTarget] = useState<DictationTarget>({ quoteId: params.quoteId, clientId: params.clientId });
  const [dictationId, setDictationId] = useState(params.dictationId);
  const [reviewedQuoteId, setReviewedQuoteId] = useState(params.dictationId && params.quoteId);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { session, startRecording } = useRecordingSession(setDictationId);
  const progress = useDictationProgress(dictationId);
  const resultQuoteId = progress?.status === 'done' && !reviewedQuoteId ? progress.quoteId : null;

  // Closing from an effect lets the page unmount first, so that its guard does not ask a second time.
  useEffect(() => {
    if (isDiscarded) {
      navigation.goBack();
    }
  }, [isDiscarded, navigation]);

  useEffect(() => {
    if (!resultQuoteId || !isFocused) {
      return;
    }
    // Without an editor in the stack, `popTo` replaces this screen.
    navigation.popTo('QuoteEditor', { quoteId: resultQuoteId });
    if (target.quoteId && target.quoteId !== resultQuoteId) {
      showToast({ message: t('analysis.movedToNewDraft') });
    }
  }, [resultQuoteId, isFocused, navigation, target.quoteId, showToast, t]);

  const closeScreen = () => setIsDiscarded(true);
  const endReview = () => setReviewedQuoteId(undefined);

  function prepareNextDictation({ quoteId, clientId }: PendingDictationView) {
    setTarget({ quoteId, clientId: clientId ?? undefined });
    setDictationId(undefined);
    endReview();
  }

  if (isDiscarded) {
    return <DictationPage />;
  }
  if (dictationId && reviewedQuoteId && (!progress || progress.status === 'done')) {
    return <ReviewPage dictationId={dictationId} quoteId={reviewedQuoteId} onSubmit={endReview} />;
  }
  if (!progress) {
    return <NewDictationPage target={target} onRecord={() => startRecording(target)} onSubmitText={setDictationId} />;
  }
  if (progress.status === 'done' || progress.status === 'recording' || progress.status === 'analyzing') {
    return session && session.dictationId === dictationId ? (
      <RecordingPage session={session} onDiscard={closeScreen} />
    ) : (
      <AnalysisPage />
    );
  }
  if (progress.status === 'waiting' || progress.failure?.code === 'subscription_required') {
    return (
      <WaitingPage dictation={progress} onDictateMore={() => prepareNextDictation(progress)} onDiscard={closeScreen} />
    );
  }
  return (
    <FailurePage
      dictation={progress}
      onRetry={endReview}
      onDictateAgain={() => prepareNextDictation(progress)}
      onDiscard={closeScreen}
    />
  );
}
