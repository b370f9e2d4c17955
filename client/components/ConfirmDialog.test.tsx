import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmDialog';
import { renderWithServices } from '@test/render';

async function renderDialog({ requestCount = 1 } = {}) {
  const results: Promise<boolean>[] = [];

  function InvoiceButton() {
    const confirm = useConfirm();
    const requestConfirmation = () => confirm({ title: 'Facturer ce devis ?', confirmLabel: 'Confirmer' });

    return (
      <Button
        label="Facturer"
        onPress={() => results.push(...Array.from({ length: requestCount }, requestConfirmation))}
      />
    );
  }

  await renderWithServices(<InvoiceButton />);
  await userEvent.press(await screen.findByRole('button', { name: 'Facturer' }));
  return results;
}

it.each([
  ['Confirmer', true],
  ['Annuler', false],
])('after a press on "%s", resolves to %s', async (name, expected) => {
  const results = await renderDialog();

  await userEvent.press(screen.getByRole('button', { name }));

  expect(await Promise.all(results)).toEqual([expected]);
});

it('confirms only the last of two concurrent requests', async () => {
  const results = await renderDialog({ requestCount: 2 });

  await userEvent.press(screen.getByRole('button', { name: 'Confirmer' }));

  expect(await Promise.all(results)).toEqual([false, true]);
});

it('hides the screen behind it from screen readers', async () => {
  await renderDialog();

  expect(screen.queryByRole('button', { name: 'Facturer' })).not.toBeOnTheScreen();
});
