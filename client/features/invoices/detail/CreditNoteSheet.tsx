import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { setServerErrors } from '@/api/errorMessages';
import type { Invoice, Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { FormChoicePills, FormTextField } from '@/components/FormFields';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { formatMoney } from '@/lib/format';
import { useServices } from '@/services';
import { useApi } from '@/session';

import { useInvoiceMutation } from '../queries';
import { createCreditNoteSchema } from './creditNoteSchema';

const SCOPES = ['full', 'partial'] as const;

interface CreditNoteSheetProps {
  invoice: Invoice;
  /** Called after `onClose`. */
  onIssued: (creditNoteId: string) => void;
  onClose: () => void;
}

export function CreditNoteSheet({ invoice, onIssued, onClose }: CreditNoteSheetProps) {
  const { t } = useTranslation('invoices');
  const api = useApi();
  const showToast = useToast();
  // Both are fixed on opening, so that a retry after a lost response replays the request instead of crediting twice.
  const [idempotencyKey] = useState(useServices().generateId);
  const [creditableTTC] = useState(invoice.totalTTC - invoice.creditedTTC);
  const form = useForm({
    resolver: zodResolver(createCreditNoteSchema(creditableTTC)),
    defaultValues: { scope: 'full' as const, amountTTC: '', reason: '' },
  });
  const { control } = form;
  const scope = useWatch({ control, name: 'scope' });
  const { mutateAsync: createCreditNote } = useInvoiceMutation((body: Schemas['CreditNoteCreate']) => {
    const params = { path: { id: invoice.id }, header: { 'Idempotency-Key': idempotencyKey } };
    return unwrapResponse(api.POST('/invoices/{id}/credit-notes', { params, body }));
  });

  function handleIssued({ id, number }: Invoice) {
    showToast({ tone: 'success', message: t('creditNote.created', { number }) });
    onClose();
    onIssued(id);
  }

  const submitForm = form.handleSubmit(({ amountTTC, reason }) =>
    createCreditNote({ amountTTC, reason }).then(handleIssued, (error) => setServerErrors(form, error)),
  );

  return (
    <Sheet
      visible
      title={t('creditNote.action')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveFooter control={control} label={t('creditNote.submit')} onPress={submitForm} />}
    >
      <FormChoicePills
        control={control}
        name="scope"
        label={t('creditNote.scope')}
        help={scope === 'full' ? t('creditNote.fullHelp', { amount: formatMoney(creditableTTC) }) : undefined}
        options={SCOPES.map((value) => ({ value, label: t(`creditNote.scopes.${value}`) }))}
      />
      {scope === 'partial' && (
        <FormTextField
          control={control}
          name="amountTTC"
          label={t('creditNote.amount')}
          help={t('creditNote.amountRange', { maximum: formatMoney(creditableTTC) })}
          suffix="€"
          keyboardType="decimal-pad"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('reason')}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('creditNote.reason')}
        placeholder={t('creditNote.reasonPlaceholder')}
        help={t('creditNote.reasonHelp')}
        returnKeyType="done"
      />
      {invoice.status === 'paid' && <Banner tone="warning" message={t('creditNote.refund')} />}
    </Sheet>
  );
}
