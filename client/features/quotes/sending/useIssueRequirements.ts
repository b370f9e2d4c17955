import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/api/types';
import { useConfirm } from '@/components/ConfirmDialog';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import type { CompanySheetProps } from '@/features/settings/components/CompanyFormSheet';
import { formatMoney } from '@/lib/format';
import { useCompany } from '@/session';
import { computeDraftTotals } from '@/sync/draft';

import type { SheetRequest } from '../editor/EditorSheet';
import type { QuoteView } from '../queries';

export type IssueMethod = 'send' | 'sign';

interface IssueCallbacks {
  onOpenEditorSheet: (request: SheetRequest) => void;
  /** Called once every requirement is met. */
  onReady: (method: IssueMethod) => void;
}

/** Checks what blocks the issue of a draft, in order: its client, its lines, the entitlement, the company's identity. */
export function useIssueRequirements(quote: QuoteView, { onOpenEditorSheet, onReady }: IssueCallbacks) {
  const { t } = useTranslation(['sending', 'common']);
  const confirm = useConfirm();
  const company = useCompany();
  const runEntitledAction = useEntitledAction();
  const [interruptedMethod, setInterruptedMethod] = useState<IssueMethod | null>(null);

  async function requestContent(type: 'client' | 'line') {
    const isConfirmed = await confirm({
      title: t(`requirements.${type}.title`),
      message: t(`requirements.${type}.message`),
      confirmLabel: t(`requirements.${type}.action`),
    });
    if (isConfirmed) {
      onOpenEditorSheet({ type });
    }
  }

  function checkRequirements(method: IssueMethod) {
    if (!quote.client) {
      void requestContent('client');
    } else if (quote.draft.lines.length === 0) {
      void requestContent('line');
    } else if (company.missingIdentityFields.length > 0) {
      void runEntitledAction(() => setInterruptedMethod(method));
    } else {
      void runEntitledAction(() => onReady(method));
    }
  }

  /** The identity includes the VAT exemption, which changes the total. */
  async function confirmTotal(savedCompany: Company): Promise<boolean> {
    const { totalTTC } = computeDraftTotals(quote.draft, savedCompany);
    if (totalTTC === quote.totals.totalTTC) {
      return true;
    }
    return confirm({
      title: t('changedTotal.title', { total: formatMoney(totalTTC) }),
      message: t('changedTotal.message', { previousTotal: formatMoney(quote.totals.totalTTC) }),
      confirmLabel: t('common:actions.continue'),
    });
  }

  const identitySheetProps: CompanySheetProps = {
    visible: interruptedMethod !== null,
    onClose: () => setInterruptedMethod(null),
    async onSaved(savedCompany) {
      setInterruptedMethod(null);
      if (interruptedMethod && (await confirmTotal(savedCompany))) {
        onReady(interruptedMethod);
      }
    },
  };

  return { checkRequirements, identitySheetProps };
}
