import type { Client } from '@/api/types';
import { formatPhoneNumber } from '@/lib/phone';
import { createSearchFilter } from '@/lib/text';

/** A dictated "Madame Lefèvre" must find "Claire Lefèvre". */
const HONORIFIC_PATTERN = /^((monsieur|madame|mademoiselle|mme|mlle|mr|m)\.?\s+(et\s+)?)+/i;
const PHONE_QUERY_PATTERN = /^\+?[\d\s.-]+$/;

function toNationalDigits(phone: string): string {
  return formatPhoneNumber(phone.replace(/[^\d+]/g, '')).replace(/\D/g, '');
}

/** Searches names, addresses, e-mail addresses and phone numbers. Memoize the result on `clients`. */
export function createClientFilter(clients: Client[]): (query: string) => Client[] {
  const filterClients = createSearchFilter(clients, ({ name, address, email, phone }) =>
    [name, address, email, phone, toNationalDigits(phone ?? '')].join(' '),
  );
  return (query) =>
    filterClients(PHONE_QUERY_PATTERN.test(query) ? toNationalDigits(query) : query.replace(HONORIFIC_PATTERN, ''));
}
