import type { Invoice, Schemas } from '@/api/types';
import type { TimelineEvent } from '@/components/Timeline';
import { i18n } from '@/i18n';
import { formatRelativeDate, formatTimestamp } from '@/lib/dates';

type Reminder = Schemas['ReminderRead'];

const STATE_STYLES = {
  scheduled: { icon: 'clock', tone: 'accent' },
  queued: { icon: 'send', tone: 'accent' },
  paused: { icon: 'pause', tone: 'neutral' },
  undeliverable: { icon: 'alert-triangle', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  cancelled: { icon: 'x', tone: 'neutral' },
} as const satisfies Record<string, Pick<TimelineEvent, 'icon' | 'tone'>>;

/** The server keeps a reminder scheduled while it is paused or has no recipient, although it will not send it. */
function getDisplayState(reminder: Reminder, { remindersPaused, client }: Invoice): keyof typeof STATE_STYLES {
  if (reminder.state !== 'scheduled') {
    return reminder.state;
  }
  if (remindersPaused) {
    return 'paused';
  }
  if (!client.email) {
    return 'undeliverable';
  }
  return reminder.isQueued ? 'queued' : 'scheduled';
}

export function listReminderEvents(invoice: Invoice): TimelineEvent[] {
  return invoice.reminders.map((reminder) => {
    const { level, sentAt, scheduledFor } = reminder;
    const state = getDisplayState(reminder, invoice);
    return {
      ...STATE_STYLES[state],
      title: i18n.t('invoices:reminders.title', { level, state: i18n.t(`invoices:reminders.states.${state}`) }),
      time: sentAt ? formatTimestamp(sentAt) : formatRelativeDate(scheduledFor),
    };
  });
}
