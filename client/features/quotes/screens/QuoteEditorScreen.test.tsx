import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { buildClient, buildLine, buildQuote, buildSentQuote } from '@test/builders';
import { openEditor, submitSheet } from '@test/editor';
import { fillField, pressButton } from '@test/interactions';
import { setUpPhone } from '@test/phone';
import { renderScreen } from '@test/render';

async function editQuantity() {
  await pressButton(/Peinture des murs/);
  await fillField('Quantité', '20');
  await submitSheet();
}

describe('client', () => {
  test('a dictated name finds a client despite its honorific', async () => {
    const clients = [buildClient({ name: 'Claire Lefèvre' }), buildClient({ name: 'Paul Renard' })];
    await openEditor({ dictatedClientName: 'Madame Lefevre' }, { clients });

    await pressButton(/Choisir le client/);

    expect(await screen.findByText('Claire Lefèvre')).toBeOnTheScreen();
    expect(screen.queryByText('Paul Renard')).not.toBeOnTheScreen();
  });

  test('a client is created from the dictated name and selected', async () => {
    const { backend, getServerQuote } = await openEditor({ dictatedClientName: 'Madame Lefèvre' });
    await pressButton(/Choisir le client/);

    await pressButton(/Créer « Madame Lefèvre »/);
    await pressButton('Créer le client');

    await waitFor(() => expect(backend.clients.get(getServerQuote()?.clientId ?? '')?.name).toBe('Madame Lefèvre'));
  });

  test('a phone number that the server refuses shows its error', async () => {
    const { stubRequests } = await openEditor({ dictatedClientName: 'Paul Renard' });
    stubRequests(/^POST \/clients/, () => createErrorResponse(422, 'validation_failed', { phone: 'invalid_phone' }));
    await pressButton(/Choisir le client/);
    await pressButton(/Créer « Paul Renard »/);

    await fillField('Téléphone', '00 00 00 00 00');
    await pressButton('Créer le client');

    expect(await screen.findByRole('alert')).toHaveTextContent('Ce numéro de téléphone n’est pas valide.');
  });

  test('selecting a person removes the reverse charge', async () => {
    const business = buildClient({ name: 'Bâti Loire', kind: 'business' });
    const person = buildClient({ name: 'Paul Renard' });
    const { getServerQuote } = await openEditor(
      { clientId: business.id, reverseCharge: true },
      { clients: [business, person] },
    );
    await pressButton(/Bâti Loire/);

    await pressButton(/Paul Renard/);

    await waitFor(() => expect(getServerQuote()).toMatchObject({ clientId: person.id, reverseCharge: false }));
  });
});

describe('options', () => {
  test('the validity and the conditions are saved', async () => {
    const { getServerQuote } = await openEditor();
    await pressButton(/Validité et conditions/);

    await fillField('Durée de validité', '45');
    await fillField('Conditions', 'Eau fournie par le client.');
    await submitSheet();

    await waitFor(() =>
      expect(getServerQuote()).toMatchObject({ validityDays: 45, conditions: 'Eau fournie par le client.' }),
    );
  });

  test('the discount and the deposit are saved', async () => {
    const { getServerQuote } = await openEditor();
    await pressButton(/Remise et acompte/);

    await fillField('Remise', '7,5');
    await fillField('Acompte', '30 %');
    await submitSheet();

    await waitFor(() => expect(getServerQuote()).toMatchObject({ discountPercent: '7.5', depositPercent: '30' }));
  });

  test('the reverse charge of a business client removes the VAT', async () => {
    const client = buildClient({ kind: 'business' });
    const { getServerQuote } = await openEditor({ clientId: client.id }, { clients: [client] });
    await pressButton(/Remise et acompte/);

    await userEvent.press(await screen.findByRole('switch', { name: 'Autoliquidation' }));
    await submitSheet();

    await waitFor(() => expect(getServerQuote()).toMatchObject({ vatRegime: 'reverse_charge', totalVAT: 0 }));
  });

  test('the site details are saved', async () => {
    const { getServerQuote } = await openEditor();
    await pressButton(/Détails du chantier/);

    await fillField('Objet du devis', 'Fuite');
    await fillField('Adresse du chantier', '2 quai Ouest');
    await userEvent.press(screen.getByRole('switch', { name: 'Dépannage urgent' }));
    await submitSheet();

    await waitFor(() =>
      expect(getServerQuote()).toMatchObject({ title: 'Fuite', siteAddress: '2 quai Ouest', urgentRepair: true }),
    );
  });
});

describe('navigation', () => {
  test('"Dicter la suite" opens a dictation for this quote', async () => {
    const { quote, getCurrentRoute } = await openEditor();

    await pressButton('Dicter la suite');

    expect(getCurrentRoute()).toMatchObject({ name: 'Dictation', params: { quoteId: quote.id } });
  });

  test('the menu opens the transcript of a dictation', async () => {
    const { quote, getCurrentRoute } = await openEditor({ lines: [buildLine({ dictationId: 'dictation-1' })] });
    await pressButton('Plus d’actions');

    await pressButton(/Relire ou corriger la dictée/);

    expect(getCurrentRoute()?.params).toEqual({ quoteId: quote.id, dictationId: 'dictation-1' });
  });

  test('an issued quote opens its detail', async () => {
    const quote = buildSentQuote();
    const { services } = await setUpAccount({ quotes: [quote] });

    const { getCurrentRoute } = await renderScreen(services, 'QuoteEditor', { quoteId: quote.id });

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'QuoteDetail', params: { quoteId: quote.id } }),
    );
  });

  test('a draft is deleted after a confirmation', async () => {
    const { backend, getCurrentRoute } = await openEditor();
    await pressButton('Plus d’actions');
    await pressButton(/Supprimer le brouillon/);

    await pressButton('Supprimer');

    await waitFor(() => expect(backend.quotes.size).toBe(0));
    expect(getCurrentRoute()?.name).toBe('Quotes');
  });
});

describe('queued send', () => {
  async function openDraftWithQueuedSend() {
    const client = buildClient();
    const quote = buildQuote({ clientId: client.id });
    const { phone, services } = await setUpPhone({ clients: [client], quotes: [quote] });
    phone.setOnline(false);
    await phone.sendQuote(quote.id, 'sms');
    await phone.account.stopSync();
    await renderScreen(services, 'QuoteEditor', { quoteId: quote.id });
    await screen.findByText('Envoi par SMS en attente');
  }

  test('the lines are read-only', async () => {
    await openDraftWithQueuedSend();

    expect(screen.getByText('Peinture des murs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Peinture des murs/ })).not.toBeOnTheScreen();
  });

  test('cancelling it unlocks the lines', async () => {
    await openDraftWithQueuedSend();

    await pressButton(/Annuler l’envoi/);

    expect(await screen.findByRole('button', { name: /Peinture des murs/ })).toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('an offline edit is shown as pending', async () => {
    const { services } = await openEditor();
    await act(() => services.connectivity.setOnline(false));

    await editQuantity();

    expect(screen.getByText(/^20 m² ×/)).toBeOnTheScreen();
    expect(screen.getByText('En attente de connexion')).toBeOnTheScreen();
  });

  test('an edit rejected with 402 leads to the paywall', async () => {
    const { stubRequests, getCurrentRoute } = await openEditor();
    stubRequests(/^PATCH \/quotes/, () => createErrorResponse(402, 'subscription_required'));
    await editQuantity();

    await pressButton(/Passer à Pro/);

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test('a conflicting edit opens as a new draft', async () => {
    const { backend, quote, getCurrentRoute } = await openEditor();
    backend.quotes.set(quote.id, { ...quote, revision: quote.revision + 1 });
    await editQuantity();

    await pressButton('Ouvrir ma version');

    expect(await screen.findByText(/^20 m² ×/)).toBeOnTheScreen();
    expect(getCurrentRoute()?.params).not.toEqual({ quoteId: quote.id });
  });
});
