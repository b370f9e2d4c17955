import { setOnline } from '@test/acceptance/harness';
import { setUpAccount } from '@test/account';
import { buildClient, buildQuote, buildSentQuote } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen, waitFor } from '@testing-library/react-native';

const SENT_AT = '2027-01-08T09:00:00Z';
const FAILED_SMS = {
  id: 'delivery',
  channel: 'sms',
  recipient: '+33639980001',
  state: 'failed',
  createdAt: SENT_AT,
} as const;

async function openDetail(
  fields?: Parameters<typeof buildSentQuote>[0],
  seed: Parameters<typeof setUpAccount>[0] = {},
) {
  const client = buildClient();
  const quote = buildSentQuote({ clientId: client.id, ...fields });
  const account = await setUpAccount({ ...seed, clients: [client], quotes: [quote, ...(seed.quotes ?? [])] });
  const { getCurrentRoute } = await renderScreen(account.services, 'QuoteDetail', { quoteId: quote.id });
  await screen.findByText('Suivi');
  return { ...account, quote, getCurrentRoute, getServerQuote: () => account.backend.quotes.get(quote.id) };
}

async function selectMenuAction(name: RegExp) {
  await pressButton('Plus d’actions');
  await pressButton(name);
}

test('copies the signing link', async () => {
  const { services, quote } = await openDetail();

  await selectMenuAction(/Copier le lien/);

  expect(services.sharing.copyText).toHaveBeenCalledWith(quote.signUrl);
});

test('sends an issued quote again after the trial has expired', async () => {
  await openDetail({}, { entitlement: { state: 'expired' } });

  await selectMenuAction(/Renvoyer le devis/);
  await pressButton(/^E-mail/);

  expect(await screen.findByText('Devis D-2027-0001 envoyé')).toBeOnTheScreen();
});

test('retries a failed delivery to a corrected number', async () => {
  const { getServerQuote } = await openDetail({ deliveries: [FAILED_SMS] });

  await pressButton('Corriger le numéro');
  await fillField('Téléphone', '+33639980002');
  await pressButton('Envoyer par SMS');

  await waitFor(() => expect(screen.queryByText('Le message n’est pas arrivé')).not.toBeOnTheScreen());
  await waitFor(() => expect(getServerQuote()?.deliveries[0]?.recipient).toBe('+33639980002'));
});

test('queues the retry of a failed delivery while offline', async () => {
  const { services } = await openDetail({ deliveries: [FAILED_SMS] });
  await setOnline(services, false);

  await pressButton('Réessayer l’envoi');

  expect(await screen.findByText('Envoi par SMS en attente')).toBeOnTheScreen();
});

test('marks the quote as refused after a confirmation', async () => {
  await openDetail();

  await selectMenuAction(/Marquer comme refusé/);
  await pressButton('Confirmer le refus');

  expect(await screen.findByText('Refusé')).toBeOnTheScreen();
});

test('editing opens the draft that replaces the quote', async () => {
  const { getCurrentRoute, getServerQuote } = await openDetail({ status: 'expired' });

  await pressButton('Modifier le devis');
  await pressButton('Créer la version');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('QuoteEditor'));
  expect(getCurrentRoute()?.params).toEqual({ quoteId: getServerQuote()?.supersededById });
});

test('a cancelled edit keeps the link valid', async () => {
  const { listRequests } = await openDetail();

  await selectMenuAction(/Modifier le devis/);
  await pressButton('Annuler');

  expect(listRequests(/versions$/)).toEqual([]);
});

test('duplicating opens the paywall after the trial has expired', async () => {
  const { getCurrentRoute } = await openDetail({}, { entitlement: { state: 'expired' } });

  await selectMenuAction(/Dupliquer/);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Paywall'));
});

test('a signed quote cannot be edited', async () => {
  await openDetail({ status: 'signed' });

  await pressButton('Plus d’actions');

  await screen.findByText('Dupliquer');
  expect(screen.queryByText('Modifier le devis')).not.toBeOnTheScreen();
});

test('a replaced quote leads to its new version', async () => {
  const draft = buildQuote();
  const { getCurrentRoute } = await openDetail({ revokedAt: SENT_AT, supersededById: draft.id }, { quotes: [draft] });

  await pressButton('Voir la nouvelle version');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'QuoteEditor', params: { quoteId: draft.id } }));
});

test('opens an attachment', async () => {
  await openDetail({
    attachments: [{ id: 'kbis', type: 'kbis', fileName: 'Kbis.pdf', mediaType: 'application/pdf', byteCount: 1000 }],
  });

  await pressButton(/Attestations jointes/);
  await pressButton(/Kbis ou extrait RNE/);

  expect(await screen.findByText('Kbis.pdf')).toBeOnTheScreen();
});

describe('paper signature', () => {
  test('requires a photo', async () => {
    await openDetail();
    await selectMenuAction(/Signé sur papier/);

    await pressButton('Enregistrer la signature');

    expect(await screen.findByText('Ajoutez une photo de la page signée.')).toBeOnTheScreen();
  });

  test('makes the quote ready to invoice', async () => {
    const { files } = (await openDetail()).services;
    files.takePhoto.mockResolvedValue(files.addFile('devis.jpg', 'image/jpeg', 'photo'));
    await selectMenuAction(/Signé sur papier/);

    await pressButton('Prendre une photo');
    await pressButton('Enregistrer la signature');

    expect(await screen.findByRole('button', { name: 'Facturer' })).toBeOnTheScreen();
  });
});
