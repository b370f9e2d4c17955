import { generateId, saveRecord, type FakeAccount } from './account';
import { activateSubscription, createCompany, updateCompany } from './company';
import { createFinalInvoice } from './invoices';
import { insertDraft, signQuote } from './quotes';
import { createClient } from './records';

/** Returns a company that can issue quotes and invoices. */
export function createSampleCompany() {
  return updateCompany(createCompany({ name: 'Atelier Test', trade: 'painter' }), {
    legalForm: 'EI',
    siret: '12345678200010',
    vatNumber: 'FR11123456782',
    address: '4 rue des Artisans, 44000 Nantes',
    iban: 'FR7630006000011234567890189',
    bic: 'AGRIFRPP',
  });
}

export function seedProAccount(account: FakeAccount): void {
  account.company = createSampleCompany();
  activateSubscription(account, 'yearly');
  const client = createClient({ name: 'Claire Martin', phone: '+33639980001', email: 'claire.martin@example.com' });
  const item = { label: 'Peinture des murs', unit: 'm²', unitPriceHT: 2800, vatRate: 10, kind: 'labour' } as const;
  saveRecord(account.clients, client);
  saveRecord(account.libraryItems, { ...item, id: generateId(), usageCount: 2 });

  const addDraft = (qty: string) => insertDraft(account, { clientId: client.id, lines: [{ ...item, qty }] });
  const addSignedQuote = (qty: string) =>
    signQuote(account, addDraft(qty).id, { signatureMode: 'device', signerName: client.name });
  createFinalInvoice(account, addSignedQuote('64').id);
  addSignedQuote('35');
  addDraft('18');
}
