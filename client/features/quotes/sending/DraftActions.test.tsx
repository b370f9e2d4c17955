import { setOnline } from '@test/acceptance/harness';
import { createErrorResponse } from '@test/account';
import { buildClient, buildLine } from '@test/builders';
import { submitText } from '@test/dictation';
import { openEditor } from '@test/editor';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const UNPRICED_LINE = buildLine({ label: 'Plinthes', unitPriceHT: 0, reviewReason: 'missing_price' });

function renderEditor({ client = buildClient(), lines = [buildLine()] } = {}, seed?: Parameters<typeof openEditor>[1]) {
  return openEditor({ clientId: client.id, lines }, { clients: [client], ...seed });
}

async function sendBy(channelName: RegExp) {
  await pressButton('Envoyer');
  await pressButton(channelName);
}

describe('requirements', () => {
  test('asks for the client before any other requirement', async () => {
    await renderEditor({ lines: [] }, { clients: [], entitlement: { state: 'expired' }, company: { address: '' } });

    await pressButton('Envoyer');

    expect(await screen.findByText('Client requis')).toBeOnTheScreen();
  });

  test('asks for a line when the draft has none', async () => {
    await renderEditor({ lines: [] });

    await pressButton('Signer ici');

    expect(await screen.findByText('Le devis est vide')).toBeOnTheScreen();
  });

  test('opens the paywall when the trial has expired', async () => {
    const { getCurrentRoute } = await renderEditor({}, { entitlement: { state: 'expired' } });

    await pressButton('Envoyer');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Paywall'));
  });

  test('continues to the send sheet once the identity is saved', async () => {
    await renderEditor({}, { company: { address: '' } });

    await pressButton('Envoyer');
    await fillField('Adresse', '3 rue du Port, 44000 Nantes');
    await pressButton('Enregistrer et continuer');

    expect(await screen.findByRole('heading', { name: 'Envoyer le devis' })).toBeOnTheScreen();
  });

  test('shows the total again when the identity exempts the company from VAT', async () => {
    await renderEditor({}, { company: { vatNumber: null } });

    await pressButton('Envoyer');
    await selectOption('Non');
    await pressButton('Enregistrer et continuer');

    expect(await screen.findByText('Nouveau total : 200,00 €')).toBeOnTheScreen();
  });
});

describe('send sheet', () => {
  test('sends to a phone number that is typed in place', async () => {
    const { getServerQuote } = await renderEditor({ client: buildClient({ phone: null }) });

    await sendBy(/^SMS/);
    await fillField('Téléphone', '+33639981234');
    await pressButton('Envoyer par SMS');

    await screen.findByText(/^Devis D-\d{4}-0001 envoyé$/);
    expect(getServerQuote()?.deliveries).toMatchObject([{ channel: 'sms', recipient: '+33639981234' }]);
  });

  test('shares the signing link for WhatsApp', async () => {
    const { services, getServerQuote } = await renderEditor();

    await sendBy(/^WhatsApp/);

    await screen.findByText(/prêt à signer$/);
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(`${getServerQuote()?.signUrl}`));
  });

  test('queues a send while offline', async () => {
    const { services } = await renderEditor();
    await setOnline(services, false);

    await sendBy(/^E-mail/);

    expect(await screen.findByRole('heading', { name: 'Envoi en attente' })).toBeOnTheScreen();
  });

  test('shows why the server refused a send', async () => {
    const { stubRequests } = await renderEditor();
    stubRequests(/send$/, () => createErrorResponse(422, 'client_vat_number_required'));

    await sendBy(/^SMS/);

    expect(await screen.findByText('L’autoliquidation exige le numéro de TVA du client.')).toBeOnTheScreen();
  });

  test('reports a refusal that arrives after the sheet was dismissed', async () => {
    const { stubRequests } = await renderEditor();
    const response = Promise.withResolvers<Response>();
    stubRequests(/send$/, () => response.promise);
    await sendBy(/^SMS/);
    await fireEvent.press(within(screen.getByLabelText('Envoyer le devis')).getByRole('button', { name: 'Fermer' }));

    response.resolve(createErrorResponse(422, 'client_vat_number_required'));

    expect(await screen.findByText(/^Le devis n’a pas été envoyé\. L’autoliquidation/)).toBeOnTheScreen();
  });

  test('asks before sending a line that has no price', async () => {
    const { listRequests } = await renderEditor({ lines: [UNPRICED_LINE] });

    await sendBy(/^SMS/);

    expect(await screen.findByText('1 ligne sans prix')).toBeOnTheScreen();
    expect(listRequests(/send$/)).toEqual([]);
  });

  test('asks before sending a draft that lacks the lines of a pending dictation', async () => {
    const { services } = await renderEditor();
    await setOnline(services, false);
    await pressButton('Dicter la suite');
    await submitText('une porte à 200 euros');
    await pressButton('Terminé');

    await sendBy(/^SMS/);

    expect(await screen.findByText(/^Envoyer sans la dictée en attente/)).toBeOnTheScreen();
  });

  test('opens the line to review from its warning', async () => {
    await renderEditor({ lines: [buildLine(), UNPRICED_LINE] });

    await pressButton('Envoyer');
    await pressButton('Vérifier maintenant');

    expect(await screen.findByDisplayValue('Plinthes')).toBeOnTheScreen();
  });

  test('opens the documents from the warning that none is attached', async () => {
    const { getCurrentRoute } = await renderEditor();

    await pressButton('Envoyer');
    await pressButton('Ajouter mes attestations');

    expect(getCurrentRoute()?.name).toBe('ComplianceDocuments');
  });

  test('opens the detail when the result is dismissed', async () => {
    const { getCurrentRoute } = await renderEditor();
    await sendBy(/^SMS/);

    await pressButton('Terminé');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('QuoteDetail'));
  });
});

describe('signature', () => {
  test('warns about lines to review before the phone goes to the client', async () => {
    const { getCurrentRoute } = await renderEditor({ lines: [UNPRICED_LINE] });

    await pressButton('Signer ici');

    expect(await screen.findByText('Prix à saisir : Plinthes')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('QuoteEditor');
  });

  test('offers to send the link while offline', async () => {
    const { services } = await renderEditor();
    await setOnline(services, false);

    await pressButton('Signer ici');
    await pressButton('Envoyer le lien');

    expect(await screen.findByRole('heading', { name: 'Envoyer le devis' })).toBeOnTheScreen();
  });
});
