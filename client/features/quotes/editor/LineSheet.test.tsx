import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildLibraryItem, buildLine } from '@test/builders';
import { openEditor, submitSheet } from '@test/editor';
import { fillField, pressButton, selectOption } from '@test/interactions';

const buildUnpricedLine = () =>
  buildLine({ label: 'Plinthes', qty: '9', unitPriceHT: 0, reviewReason: 'missing_price' });

test('a new line accepts a decimal comma and a currency sign', async () => {
  const { getServerQuote } = await openEditor();
  await pressButton('Ajouter une ligne');

  await fillField('Désignation', ' Enduit ');
  await fillField('Quantité', '1,5');
  await fillField('Prix unitaire HT', '45,55 €');
  await submitSheet();

  await waitFor(() => expect(getServerQuote()?.lines[1]).toMatchObject({ label: 'Enduit', qty: '1.5', lineHT: 6833 }));
});

test('the submit button shows the total while the price is typed', async () => {
  await openEditor({ lines: [buildUnpricedLine()] });
  await pressButton(/Plinthes/);

  await fillField('Prix unitaire HT', '10');

  expect(await screen.findByRole('button', { name: 'Valider · 90,00 € HT' })).toBeOnTheScreen();
});

test('an ambiguous price is refused with its cause', async () => {
  await openEditor();
  await pressButton(/Peinture des murs/);

  await fillField('Prix unitaire HT', '1.200');
  await pressButton('Valider');

  expect(await screen.findByRole('alert')).toHaveTextContent(/« 1.200 » est ambigu/);
});

test('a flagged line shows its dictated words and its review reason', async () => {
  await openEditor({ lines: [buildLine({ sourceText: 'peinture à 20 euros', reviewReason: 'uncertain_number' })] });

  await pressButton(/Chiffres à vérifier/);

  expect(await screen.findByText('« peinture à 20 euros »')).toBeOnTheScreen();
  expect(screen.getByText(/Un nombre a pu être mal compris/)).toBeOnTheScreen();
});

test('a library suggestion fills the line', async () => {
  const item = buildLibraryItem({ label: 'Main d’œuvre', unit: 'h', unitPriceHT: 5500, vatRate: 20 });
  const { getServerQuote } = await openEditor({ lines: [] }, { libraryItems: [item] });
  await pressButton('Ajouter une ligne');

  await fillField('Désignation', 'oeuvre');
  await pressButton(/Main d’œuvre/);
  await submitSheet();

  const expectedLine = { label: 'Main d’œuvre', unit: 'h', unitPriceHT: 5500, vatRate: 20, libraryItemId: item.id };
  await waitFor(() => expect(getServerQuote()?.lines).toMatchObject([expectedLine]));
});

test('a line is saved to the library with the selected kind', async () => {
  const { backend } = await openEditor();
  await pressButton(/Peinture des murs/);

  await userEvent.press(await screen.findByRole('switch', { name: 'Enregistrer dans ma bibliothèque' }));
  await selectOption('Fourniture');
  await submitSheet();

  const expectedItem = { label: 'Peinture des murs', unitPriceHT: 2000, kind: 'supply' };
  await waitFor(() => expect([...backend.libraryItems.values()]).toMatchObject([expectedItem]));
});

test('a line moves without a drag gesture', async () => {
  const { getServerQuote } = await openEditor({
    lines: [buildLine({ label: 'Enduit' }), buildLine({ label: 'Lessivage' })],
  });
  await pressButton(/Lessivage/);

  await pressButton('Monter la ligne');
  await submitSheet();

  await waitFor(() => expect(getServerQuote()?.lines).toMatchObject([{ label: 'Lessivage' }, { label: 'Enduit' }]));
});

test('undo restores a deleted line at its index', async () => {
  const lines = ['Lessivage', 'Enduit', 'Finition'].map((label) => buildLine({ label }));
  const { getServerQuote } = await openEditor({ lines });
  await pressButton(/Enduit/);
  await pressButton('Supprimer la ligne');
  await waitFor(() => expect(getServerQuote()?.lines).toHaveLength(2));

  await pressButton('Annuler');

  await waitFor(() => expect(getServerQuote()?.lines).toMatchObject(lines));
});

test('a line that exceeds the total limit is refused and keeps its input', async () => {
  await openEditor();
  await pressButton(/Peinture des murs/);

  await fillField('Quantité', '99999');
  await fillField('Prix unitaire HT', '9999999');
  await pressButton(/^Valider/);

  expect(await screen.findByText('Le total ne peut pas dépasser 999 999 999,99 €.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantité')).toHaveDisplayValue('99999');
});

test('closing an edited line asks for confirmation', async () => {
  await openEditor();
  await pressButton(/Peinture des murs/);
  await fillField('Quantité', '12');

  await pressButton('Fermer');

  expect(await screen.findByText('Abandonner les modifications ?')).toBeOnTheScreen();
});
