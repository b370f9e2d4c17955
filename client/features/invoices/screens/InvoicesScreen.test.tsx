import { createErrorResponse, setUpAccount } from '@test/account';
import { pressButton, selectOption } from '@test/interactions';
import { addInvoice } from '@test/invoices';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

async function setUpInvoices() {
  const testContext = await setUpAccount();
  addInvoice(testContext.backend, { kind: 'deposit' }, { name: 'Hélène Morvan' });
  addInvoice(testContext.backend, { status: 'overdue' }, { name: 'Yann Guérin' });
  return testContext;
}

async function renderInvoiceList() {
  const testContext = await setUpInvoices();
  await renderScreen(testContext.services, 'Tabs', { screen: 'Invoices' });
  await screen.findByRole('button', { name: /Yann Guérin/ });
  return testContext;
}

const listRows = () => screen.queryAllByRole('button', { name: /F-\d{4}/ });

test('the figures sum the unpaid invoices', async () => {
  await renderInvoiceList();

  expect(await screen.findByText('440,00 €')).toBeVisible();
  expect(screen.getByText('TTC · 2 factures')).toBeVisible();
});

test('a deposit invoice is labelled in its row', async () => {
  await renderInvoiceList();

  expect(screen.getByRole('button', { name: /Hélène Morvan/ })).toHaveTextContent(/Acompte/);
});

test('a search lists only the matching invoices', async () => {
  await renderInvoiceList();
  await pressButton('Rechercher');

  await fireEvent.changeText(screen.getByRole('searchbox'), ' helene ');

  await waitFor(() => expect(listRows()).toHaveLength(1));
  expect(listRows()[0]).toHaveTextContent(/Hélène Morvan/);
});

test('a list that was never opened can be filtered offline', async () => {
  const { services, listRequests } = await setUpInvoices();
  await renderScreen(services, 'Tabs', { screen: 'Quotes' });
  await waitFor(() => expect(listRequests(/^GET .invoices$/)).not.toHaveLength(0));
  await act(() => services.connectivity.setOnline(false));

  await userEvent.press(screen.getByRole('tab', { name: 'Factures' }));
  await selectOption('En retard 1');

  await waitFor(() => expect(listRows()).toHaveLength(1));
  expect(listRows()[0]).toHaveTextContent(/Yann Guérin/);
});

test('the list shows a payment recorded on the detail', async () => {
  await renderInvoiceList();
  await pressButton(/Yann Guérin/);
  await pressButton('Marquer payée');
  await pressButton('Enregistrer le paiement');

  await pressButton('Retour');

  expect(await screen.findByRole('button', { name: /Yann Guérin.*Payée$/ })).toBeVisible();
});

test('a failed request is not shown as an empty list', async () => {
  const { services, stubRequests } = await setUpAccount();
  stubRequests(/^GET .invoices/, () => createErrorResponse(500, 'internal_error'));

  await renderScreen(services, 'Tabs', { screen: 'Invoices' });

  expect(await screen.findByText('Chargement impossible')).toBeVisible();
});
