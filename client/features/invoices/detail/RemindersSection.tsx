import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '@/api/types';
import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/SectionTitle';
import { SwitchRow } from '@/components/SwitchRow';
import { Timeline } from '@/components/Timeline';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { listReminderEvents } from './reminderEvents';
import type { InvoiceActions } from './useInvoiceActions';

interface RemindersSectionProps {
  invoice: Invoice;
  pauseMutation: InvoiceActions['setRemindersPaused'];
}

export function RemindersSection({ invoice, pauseMutation }: RemindersSectionProps) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const remindersPaused = pauseMutation.isPending ? pauseMutation.variables : invoice.remindersPaused;
  const events = listReminderEvents({ ...invoice, remindersPaused });

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('sections.reminders')}</SectionTitle>
      {invoice.amountDue > 0 && (
        <Card style={styles.switchCard}>
          <SwitchRow
            label={t('reminders.toggle')}
            help={t(remindersPaused ? 'reminders.pausedHelp' : 'reminders.activeHelp')}
            value={!remindersPaused}
            disabled={!isOnline || pauseMutation.isPending}
            onChange={(isActive) => pauseMutation.mutate(!isActive)}
          />
        </Card>
      )}
      <Timeline events={events} />
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: spacing.md },
});
