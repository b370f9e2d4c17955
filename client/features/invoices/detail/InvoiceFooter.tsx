import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '@/api/types';
import { Button } from '@/components/Button';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface InvoiceFooterProps {
  invoice: Invoice;
  isSending: boolean;
  onSend: () => void;
  onMarkPaid: () => void;
}

/** The solid button, on the right, is the next step: sending first, then the payment. */
export function InvoiceFooter({ invoice, isSending, onSend, onMarkPaid }: InvoiceFooterProps) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const isSent = invoice.sentAt !== null;

  return (
    <View style={styles.footer}>
      {!isOnline && <PendingConnectionChip />}
      <View style={[styles.buttons, !isSent && styles.reversedButtons]}>
        <Button
          variant={isSent ? 'outline' : 'solid'}
          label={t(isSent ? 'send.resend' : 'send.action')}
          loading={isSending}
          disabled={!isOnline}
          onPress={onSend}
          style={styles.button}
        />
        {invoice.amountDue > 0 && (
          <Button
            variant={isSent ? 'solid' : 'outline'}
            label={t('payment.action')}
            disabled={!isOnline}
            onPress={onMarkPaid}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.sm },
  reversedButtons: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, flexShrink: 1 },
});
