import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setServerErrors } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { Quote } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FormDateField } from '@/components/FormFields';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/Sheet';
import { ValueRow } from '@/components/ValueRow';
import { spacing } from '@/constants/theme';
import { IbanSheet } from '@/features/settings/components/IbanSheet';
import { IdentitySheet } from '@/features/settings/components/IdentitySheet';
import { addDays, formatLongDate, getToday } from '@/lib/dates';
import { formatMoney, formatPercent } from '@/lib/format';
import { useCompany } from '@/session';

import { useIssueInvoice, type IssuedKind } from '../useIssueInvoice';

interface IssueInvoiceSheetProps {
  quote: Quote;
  kind: IssuedKind;
  /** Called instead of `onClose` once the invoice exists. Both must unmount the sheet. */
  onIssued: (invoiceId: string) => void;
  onClose: () => void;
}

/** Asks for the company details that an invoice needs, if any are missing, then for one confirmation. */
export function IssueInvoiceSheet({ quote, kind, onIssued, onClose }: IssueInvoiceSheetProps) {
  const { t } = useTranslation('invoices');
  const company = useCompany();
  const issueInvoice = useIssueInvoice(quote.id, kind);
  const [step, setStep] = useState<'iban' | 'identity' | 'confirmation'>(company.iban ? 'confirmation' : 'iban');
  const form = useForm({ defaultValues: { completedOn: getToday() } });

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'iban_required')) {
      setStep('iban');
    } else if (hasErrorCode(error, 'identity_required')) {
      setStep('identity');
    } else {
      setServerErrors(form, error);
    }
  }

  const submitForm = form.handleSubmit(({ completedOn }) => issueInvoice(completedOn).then(onIssued, handleError));

  return (
    <>
      <IbanSheet visible={step === 'iban'} onClose={onClose} onSaved={() => setStep('confirmation')} />
      <IdentitySheet visible={step === 'identity'} onClose={onClose} onSaved={() => setStep('confirmation')} />
      <Sheet
        visible={step === 'confirmation'}
        title={t(`issue.titles.${kind}`)}
        onClose={onClose}
        footer={<SaveFooter control={form.control} label={t('issue.submit')} onPress={submitForm} />}
      >
        <IssueSummary quote={quote} kind={kind} />
        {kind === 'final' && quote.depositInvoiceAllowedFrom !== null && <Banner message={t('issue.depositSkipped')} />}
        {kind === 'final' && (
          <FormDateField
            control={form.control}
            name="completedOn"
            label={t('fields.completedOn')}
            maximumDate={getToday()}
          />
        )}
        <AppText variant="small" tone="secondary">
          {t('issue.irreversible')}
        </AppText>
      </Sheet>
    </>
  );
}

function IssueSummary({ quote, kind }: Pick<IssueInvoiceSheetProps, 'quote' | 'kind'>) {
  const { t } = useTranslation('invoices');
  const dueDate = addDays(getToday(), useCompany().paymentTermsDays);
  const { client, totalTTC, balanceTTC, depositTTC, depositPercent } = quote;

  return (
    <Card style={styles.summary}>
      <View>
        {client && <ValueRow label={t('fields.client')} value={client.name} />}
        <ValueRow label={t('fields.dueDate')} value={formatLongDate(dueDate)} />
        <ValueRow label={t('issue.quoteTotal')} value={formatMoney(totalTTC)} />
        {balanceTTC < totalTTC && (
          <ValueRow label={t('issue.invoicedDeposit')} value={formatMoney(balanceTTC - totalTTC)} />
        )}
      </View>
      <Divider />
      {kind === 'deposit' ? (
        <ValueRow
          emphasized
          label={t('issue.depositAmount', { percent: formatPercent(depositPercent) })}
          value={formatMoney(depositTTC)}
        />
      ) : (
        <ValueRow emphasized label={t('issue.amount')} value={formatMoney(balanceTTC)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
});
