import type { Client, Schemas } from '@/api/types';
import type { SendChannel } from '@/sync/types';

export type DeliveryChannel = Schemas['DeliveryChannel'];

/** The field of the client that holds the recipient of each channel. */
export const CONTACT_FIELDS = { sms: 'phone', email: 'email' } as const;

export function isContactMissing(client: Client, channel: DeliveryChannel): channel is SendChannel {
  return channel !== 'share' && !client[CONTACT_FIELDS[channel]];
}
