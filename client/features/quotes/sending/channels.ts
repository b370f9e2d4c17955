import type { Schemas } from '@/api/types';

export type DeliveryChannel = Schemas['DeliveryChannel'];

/** The field of the client that holds the recipient of each channel. */
export const CONTACT_FIELDS = { sms: 'phone', email: 'email' } as const;
