import type { Dictation } from '@/api/types';

import { getCompany, getRecord, requireEntitlement, saveRecord, type FakeAccount } from './account';
import type { Routes } from './routes';

const DEMONSTRATION_LINES = [
  {
    label: 'Pose de carrelage (démonstration)',
    qty: '12',
    unit: 'm²',
    unitPriceHT: 4500,
    kind: 'labour',
    sourceText: 'Pose de 12 m² de carrelage à 45 euros',
  },
  {
    label: 'Fourniture (démonstration)',
    qty: '1',
    unit: 'forfait',
    unitPriceHT: 30_000,
    kind: 'supply',
    sourceText: 'fourniture 300 euros',
  },
] as const;

export const DEMONSTRATION_TRANSCRIPT = DEMONSTRATION_LINES.map(({ sourceText }) => sourceText).join(', ');

/** Stores the same lines for any input: only the real server transcribes and structures. */
function saveDictation(account: FakeAccount, id: string, transcript?: string | null): Dictation {
  requireEntitlement(account);
  const vatRate = getCompany(account).defaultVatRate;
  return saveRecord(account.dictations, {
    id,
    state: 'done',
    error: null,
    durationSec: 0,
    transcript: transcript ?? DEMONSTRATION_TRANSCRIPT,
    lines: DEMONSTRATION_LINES.map((line) => ({ ...line, vatRate, reviewReason: null, libraryItemId: null })),
  });
}

/** There is no live transcription: the stream closes at once, and the app uploads the recording instead. */
export function createClosedSocket(): WebSocket {
  const socket = { onclose() {}, close() {} };
  setTimeout(() => socket.onclose());
  return socket as Partial<WebSocket> as WebSocket;
}

export const dictationRoutes: Routes = {
  '/dictations': {
    post: ({ account, body }) => account.dictations.get(body.id) ?? saveDictation(account, body.id, body.transcript),
  },
  '/dictations/{id}': {
    get: ({ account, path }) => getRecord(account.dictations, path.id),
    patch: ({ account, path, body }) => saveDictation(account, path.id, body.transcript),
  },
};
