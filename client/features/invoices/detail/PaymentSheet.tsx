import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { setServerErrors } from '@/api/errorMessages';
import type { Invoice, Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { FormChoicePills, FormDateField } from '@/components/FormFields';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { ValueRow } from '@/components/ValueRow';
import { getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/format';
import { triggerHaptic } from '@/lib/haptics';
import { useApi } from '@/session';

import { useInvoiceMutation } from '../queries';

type Payment = Schemas['PaymentCreate'];

const PAYMENT_METHODS = ['transfer', 'cheque', 'cash', 'card'] as const;

interface PaymentSheetProps {
  invoice: Invoice;
  /** Called from the toast that follows the payment, after the sheet has closed. */
  onUndo: () => void;
  onClose: () => void;
}

export function PaymentSheet({ invoice, onUndo, onClose }: PaymentSheetProps) {
  const { t } = useTranslation('invoices');
  const api = useApi();
  const showToast = useToast();
  const form = useForm<Payment>({ defaultValues: { paidAt: getToday(), method: null } });
  const { mutateAsync: recordPayment } = useInvoiceMutation((body: Payment) =>
    unwrapResponse(api.POST('/invoices/{id}/payment', { params: { path: { id: invoice.id } }, body })),
  );

  function handleRecorded() {
    triggerHaptic('success');
    showToast({ tone: 'success', message: t('payment.recorded'), onUndo });
    onClose();
  }

  const submitForm = form.handleSubmit((payment) =>
    recordPayment(payment).then(handleRecorded, (error) => setServerErrors(form, error)),
  );

  return (
    <Sheet
      visible
      title={t('payment.action')}
      onClose={onClose}
      footer={<SaveFooter control={form.control} label={t('payment.submit')} onPress={submitForm} />}
    >
      <Card>
        <ValueRow emphasized label={t('payment.amount')} value={formatMoney(invoice.totalTTC - invoice.creditedTTC)} />
      </Card>
      <FormDateField control={form.control} name="paidAt" label={t('payment.date')} maximumDate={getToday()} />
      <FormChoicePills
        control={form.control}
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`payment.methods.${value}`) }))}
      />
    </Sheet>
  );
}
