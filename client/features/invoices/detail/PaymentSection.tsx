import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { Invoice } from '@/api/types';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useToast } from '@/components/Toast';
import { ValueRow } from '@/components/ValueRow';
import { spacing } from '@/constants/theme';
import { formatLongDate } from '@/lib/dates';
import { formatIban, formatMoney } from '@/lib/format';
import { useServices } from '@/services';

interface PaymentSectionProps {
  invoice: Invoice;
}

export function PaymentSection({ invoice: { amountDue, dueDate, status, iban, bic } }: PaymentSectionProps) {
  const { t } = useTranslation('invoices');
  const { sharing } = useServices();
  const showToast = useToast();

  function copyIban(text: string) {
    sharing.copyText(text).then(
      () => showToast({ tone: 'success', message: t('bankAccount.copied') }),
      (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  return (
    <>
      <SectionTitle>{t('sections.payment')}</SectionTitle>
      <ListGroup>
        <View style={styles.amounts}>
          <ValueRow emphasized label={t('fields.amountDue')} value={formatMoney(amountDue)} />
          {dueDate !== null && (
            <ValueRow
              label={t('fields.dueDate')}
              value={formatLongDate(dueDate)}
              valueTone={status === 'overdue' ? 'danger' : 'default'}
            />
          )}
        </View>
        {iban !== null && (
          <View style={styles.bankAccount}>
            <View accessible style={styles.bankAccountText}>
              <AppText variant="small" tone="secondary">
                {t('bankAccount.iban')}
              </AppText>
              <AppText variant="smallStrong">{formatIban(iban)}</AppText>
              {bic !== null && (
                <AppText variant="caption" tone="secondary">
                  {t('bankAccount.bic', { bic })}
                </AppText>
              )}
            </View>
            <IconButton
              icon="copy"
              iconSize={20}
              tone="accent"
              label={t('bankAccount.copy')}
              onPress={() => copyIban(iban)}
            />
          </View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bankAccount: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  bankAccountText: { flex: 1, gap: 2 },
});
