import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_LINE_COUNT } from '@/sync/draft';
import { buildLine } from '@test/builders';
import { openEditor } from '@test/editor';
import { fillField } from '@test/interactions';

const MOUNT_WAIT_OPTIONS = { timeout: 90_000, interval: 1000 };

const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) => buildLine({ label: `Poste ${index}` }));

/** A text element receives a new `style` array at each render, so the same reference proves that it did not render. */
function listLabelStyles() {
  return screen.getAllByText(/^Poste \d+$/).map((label) => label.props.style);
}

test('editing one line of a 200-line draft renders no other row', async () => {
  const { getServerQuote } = await openEditor({ lines });
  await screen.findByText(`Poste ${MAX_LINE_COUNT - 1}`, {}, MOUNT_WAIT_OPTIONS);
  const initialStyles = listLabelStyles();

  await userEvent.press(screen.getByText('Poste 7'));
  await fillField('Quantité', '3');
  await userEvent.press(screen.getByLabelText(/^Valider/));
  await waitFor(() => expect(getServerQuote()?.lines[7]?.qty).toBe('3'));

  const renderedIndexes = listLabelStyles().flatMap((style, index) => (style === initialStyles[index] ? [] : index));
  expect(renderedIndexes).toEqual([7]);
});

test('a 200-line draft shows the limit instead of the add button', async () => {
  await openEditor({ lines });

  expect(screen.getByText('Un devis compte 200 lignes au maximum.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ajouter une ligne')).not.toBeOnTheScreen();
});
