import { act, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { renderWithServices } from '@test/render';

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();

  return <Button label="Supprimer" onPress={() => showToast({ message: 'Ligne supprimée', onUndo })} />;
}

async function renderToast() {
  const onUndo = jest.fn();
  await renderWithServices(<DeleteButton onUndo={onUndo} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Supprimer' }));
  return { onUndo, message: screen.getByText('Ligne supprimée') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('calls onUndo and disappears when "Annuler" is pressed', async () => {
  const { onUndo, message } = await renderToast();

  await userEvent.press(screen.getByRole('button', { name: 'Annuler' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(message).not.toBeOnTheScreen();
});

it('disappears after its timeout without calling onUndo', async () => {
  const { onUndo, message } = await renderToast();

  await act(() => jest.advanceTimersByTime(8000));

  expect(message).not.toBeOnTheScreen();
  expect(onUndo).not.toHaveBeenCalled();
});

it('restarts the timeout when a toast replaces another', async () => {
  await renderToast();
  await act(() => jest.advanceTimersByTime(6000));

  await userEvent.press(screen.getByRole('button', { name: 'Supprimer' }));
  await act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText('Ligne supprimée')).toBeOnTheScreen();
});
