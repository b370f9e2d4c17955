import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';

import { SIGNATURE_BASE64 } from '../fakes/views';
import { pressButton } from '../interactions';
import { unwrapData } from '../server/client';
import { createPhone, launchApp, renderApp, setUpServer } from './harness';

const FIRST_NUMBER = `D-${getToday().slice(0, 4)}-0001`;
const IDENTITY = { legalForm: 'EI', siretPending: true, address: '3 rue du Port, 44000 Nantes' } as const;
const LINE = { label: 'Peinture du salon', qty: '30', unit: 'm²', unitPriceHT: 3000, vatRate: 10 } as const;

const server = setUpServer();

async function createAccountWithDraft({ hasClient = true } = {}) {
  const account = await server.createAccount();
  const { api } = account;
  await unwrapData(api.PATCH('/company', { body: IDENTITY }));
  const client = await unwrapData(api.POST('/clients', { body: { name: 'Claire Martin', phone: '06 39 98 12 34' } }));
  const draft = await unwrapData(
    api.POST('/quotes', { body: { clientId: hasClient ? client.id : null, lines: [LINE] } }),
  );
  const params = { path: { id: draft.id } };
  return { account, draft, params, fetchQuote: () => unwrapData(api.GET('/quotes/{id}', { params })) };
}

async function signRemotely(signUrl: string | null) {
  const response = await fetch(`${signUrl}/signature`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ signerName: 'Claire Martin', imageBase64: SIGNATURE_BASE64 }),
  });
  expect(response.status).toBe(204);
}

async function sendDraftBySms() {
  await pressButton(/Peinture du salon/);
  await pressButton('Envoyer');
  await pressButton(/^SMS/);
  await screen.findByText(`Devis ${FIRST_NUMBER} envoyé`);
  await pressButton('Terminé');
}

test('check 5: a draft without a client cannot be sent', async () => {
  const { account, fetchQuote } = await createAccountWithDraft({ hasClient: false });
  await launchApp(server, account);
  await pressButton(/Peinture du salon/);

  await pressButton('Envoyer');

  expect(await screen.findByText('Client requis')).toBeOnTheScreen();
  expect(await fetchQuote()).toMatchObject({ status: 'draft', number: null });
});

test('check 6: the first quote sent by SMS gets number 0001, and one SMS goes out', async () => {
  const { account, fetchQuote } = await createAccountWithDraft();
  await launchApp(server, account);

  await sendDraftBySms();

  expect(await screen.findByText('Envoyé par SMS')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: FIRST_NUMBER })).toBeOnTheScreen();
  expect(screen.getByText('Envoyé')).toBeOnTheScreen();
  const { signUrl } = await fetchQuote();
  const messages = (await server.listMessages()).filter(({ body }) => body.includes(`${signUrl}`));
  expect(messages).toMatchObject([
    { channel: 'sms', recipient: '+33639981234', body: expect.stringContaining(FIRST_NUMBER) },
  ]);
});

test('check 7: a remote signature notifies the phone that sent the quote, which then shows it as signed', async () => {
  const { account, draft, fetchQuote } = await createAccountWithDraft();
  const { push } = await launchApp(server, account);
  await sendDraftBySms();
  await screen.findByText('Envoyé par SMS');
  const expectedPush = expect.objectContaining({ channel: 'push', recipient: await push.getToken() });

  await signRemotely((await fetchQuote()).signUrl);
  await waitFor(async () => expect(await server.listMessages()).toContainEqual(expectedPush));
  await act(() => push.emitNotification({ quoteId: draft.id }));

  expect(await screen.findByText('Signé à distance')).toBeOnTheScreen();
  expect(screen.getByText('Signé')).toBeOnTheScreen();
});

test('check 7: the tab has a badge until the signed quote is opened', async () => {
  const { account, draft, params } = await createAccountWithDraft();
  const body = { channel: 'share', revision: draft.revision } as const;
  await signRemotely((await unwrapData(account.api.POST('/quotes/{id}/send', { params, body }))).signUrl);
  await launchApp(server, account);
  await screen.findByRole('tab', { name: 'Devis, 1 nouveauté' });

  await pressButton(/Peinture du salon/);
  await screen.findByText('Signé à distance');
  await pressButton('Retour');

  expect(await screen.findByLabelText('Devis')).toBeOnTheScreen();
});

test('a notification that launches the app opens its quote', async () => {
  const { account, draft, params } = await createAccountWithDraft();
  await unwrapData(
    account.api.POST('/quotes/{id}/send', { params, body: { channel: 'share', revision: draft.revision } }),
  );
  const services = await createPhone(server, account);
  services.push.emitTap({ quoteId: draft.id });

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: FIRST_NUMBER })).toBeOnTheScreen();
});

test('a signature on the phone numbers the draft and marks it as signed', async () => {
  const { account, fetchQuote } = await createAccountWithDraft();
  await launchApp(server, account);
  await pressButton(/Peinture du salon/);
  await pressButton('Signer ici');
  await pressButton('Faire signer quand même');

  await fireEvent.press(await screen.findByLabelText('Zone de signature'));
  await pressButton('Signer · 990,00 € TTC');
  await pressButton('Terminé');

  expect(await screen.findByText('Signé sur place')).toBeOnTheScreen();
  expect(await fetchQuote()).toMatchObject({ status: 'signed', number: FIRST_NUMBER, signerName: 'Claire Martin' });
});
