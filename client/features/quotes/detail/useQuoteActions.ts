import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { Quote } from '@/api/types';
import type { MenuAction } from '@/components/ActionMenuSheet';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import { useServices } from '@/services';
import { useApi } from '@/session';

import { useOpenSignature } from '../sending/useOpenSignature';
import { useQuoteMutation } from '../useQuoteMutation';
import type { QuoteActionName } from './actionNames';

export type DetailSheet = 'menu' | 'send' | 'paperSignature';

/** Every action of an issued quote. `listActionNames` tells which ones its status allows. */
export function useQuoteActions(quote: Quote, openSheet: (sheet: DetailSheet) => void) {
  const { t } = useTranslation('quoteDetail');
  const navigation = useNavigation();
  const api = useApi();
  const { sharing } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const runEntitledAction = useEntitledAction();
  const { openSignature, isOpeningSignature } = useOpenSignature(quote.id, () => openSheet('send'));
  const params = { path: { id: quote.id } };
  const refusal = useQuoteMutation(() => unwrapResponse(api.POST('/quotes/{id}/refusal', { params, body: {} })));
  const draftCreation = useQuoteMutation((route: 'duplicate' | 'versions') =>
    runEntitledAction(() => unwrapResponse(api.POST(`/quotes/{id}/${route}`, { params }))),
  );

  function showError(error: unknown) {
    showToast({ message: getErrorMessage(error), tone: 'danger' });
  }

  function confirmAction(key: 'editConfirmation' | 'refusalConfirmation'): Promise<boolean> {
    return confirm({ title: t(`${key}.title`), message: t(`${key}.message`), confirmLabel: t(`${key}.confirm`) });
  }

  function openNewDraft(route: 'duplicate' | 'versions') {
    draftCreation.mutate(route, {
      onSuccess: (draft) => draft && navigation.navigate('QuoteEditor', { quoteId: draft.id }),
      onError: showError,
    });
  }

  async function editQuote() {
    if (await confirmAction('editConfirmation')) {
      openNewDraft('versions');
    }
  }

  async function refuseQuote() {
    if (await confirmAction('refusalConfirmation')) {
      refusal.mutate(undefined, { onError: showError });
    }
  }

  function copyLink() {
    if (quote.signUrl) {
      sharing.copyText(quote.signUrl).then(() => showToast({ message: t('linkCopied'), tone: 'success' }), showError);
    }
  }

  function openVersion() {
    navigation.dispatch(StackActions.push('QuoteDetail', { quoteId: quote.supersededById }));
  }

  const actions: Record<QuoteActionName, MenuAction> = {
    resend: { label: t('actions.resend'), icon: 'send', onPress: () => openSheet('send') },
    copyLink: { label: t('actions.copyLink'), icon: 'link', onPress: copyLink },
    sign: { label: t('actions.sign'), icon: 'edit-3', onPress: openSignature },
    signOnPaper: { label: t('actions.signOnPaper'), icon: 'camera', onPress: () => openSheet('paperSignature') },
    edit: { label: t('actions.edit'), icon: 'edit', onPress: editQuote },
    duplicate: { label: t('actions.duplicate'), icon: 'copy', onPress: () => openNewDraft('duplicate') },
    refuse: { label: t('actions.refuse'), icon: 'x-circle', destructive: true, onPress: refuseQuote },
    openVersion: { label: t('actions.openVersion'), icon: 'arrow-right', onPress: openVersion },
  };

  return { actions, isPending: isOpeningSignature || refusal.isPending || draftCreation.isPending };
}
