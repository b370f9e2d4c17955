import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEntitledAction } from '@/features/billing/useEntitledAction';
import { useQuoteCommands } from '@/features/quotes/queries';
import type { DictationTarget } from '@/sync/dictationCommands';

import type { IconAction } from './components/IdleControls';

/** Returns the action that replaces the screen with an empty draft, or undefined when `target` has a quote. */
export function useBlankQuoteAction(target: DictationTarget): IconAction | undefined {
  const { t } = useTranslation('dictation');
  const navigation = useNavigation();
  const runEntitledAction = useEntitledAction();
  const { createDraft } = useQuoteCommands();

  function openBlankQuote() {
    navigation.dispatch(StackActions.replace('QuoteEditor', { quoteId: createDraft(target.clientId) }));
  }

  if (target.quoteId) {
    return undefined;
  }
  return { icon: 'file-plus', label: t('actions.blankQuote'), onPress: () => runEntitledAction(openBlankQuote) };
}
