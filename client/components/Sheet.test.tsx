import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { renderWithServices } from '@test/render';

function LabelEditor() {
  const [isVisible, setIsVisible] = useState(false);
  const [label, setLabel] = useState('');

  return (
    <>
      <Button label="Ouvrir" onPress={() => setIsVisible(true)} />
      <Sheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        dirty={label !== ''}
        title="Ligne"
        footer={<Button label="Valider" onPress={() => setIsVisible(false)} />}
      >
        <TextField label="Désignation" value={label} onChangeText={setLabel} />
        <Button label="Suggestion" onPress={() => setLabel('Plinthes')} />
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderOpenSheet() {
  await renderWithServices(<LabelEditor />);
  await pressButton('Ouvrir');
  return screen.findByLabelText('Désignation');
}

afterEach(() => jest.restoreAllMocks());

it('closes without confirmation when nothing was typed', async () => {
  await renderOpenSheet();

  await pressButton('Fermer');

  await waitFor(() => expect(screen.queryByText('Ligne')).not.toBeOnTheScreen());
});

it('hides the screen from screen readers while it is open', async () => {
  await renderOpenSheet();

  expect(screen.queryByRole('button', { name: 'Ouvrir' })).toBeNull();
});

it('hides a sheet that another one covers', async () => {
  await renderWithServices(
    <>
      {['Envoi', 'Contact'].map((title) => (
        <Sheet key={title} visible title={title} onClose={jest.fn()}>
          <TextField label={title} />
        </Sheet>
      ))}
    </>,
  );

  await screen.findByRole('heading', { name: 'Contact' });

  expect(screen.queryByRole('heading', { name: 'Envoi' })).toBeNull();
});

it('opens again after it was closed', async () => {
  await renderOpenSheet();
  await pressButton('Fermer');

  await pressButton('Ouvrir');

  expect(await screen.findByRole('heading', { name: 'Ligne' })).toBeOnTheScreen();
});

it('closes on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOpenSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(handleBackPress);

  await waitFor(() => expect(screen.queryByText('Ligne')).not.toBeOnTheScreen());
});

it('keeps typed text when the user declines to discard it', async () => {
  await userEvent.type(await renderOpenSheet(), 'Pose');

  await pressButton('Fermer');
  await pressButton('Continuer la saisie');

  expect(screen.getByLabelText('Désignation')).toHaveDisplayValue('Pose');
});

it('closes when the user agrees to discard typed text', async () => {
  const input = await renderOpenSheet();
  await userEvent.type(input, 'Pose');

  await pressButton('Fermer');
  await pressButton('Abandonner');

  await waitFor(() => expect(input).not.toBeOnTheScreen());
});

it('closes without confirmation when its owner hides it', async () => {
  const input = await renderOpenSheet();
  await userEvent.type(input, 'Pose');

  await pressButton('Valider');

  await waitFor(() => expect(input).not.toBeOnTheScreen());
});

it('replaces typed text with a value that its owner sets', async () => {
  await userEvent.type(await renderOpenSheet(), 'Pl');

  await pressButton('Suggestion');

  expect(screen.getByLabelText('Désignation')).toHaveDisplayValue('Plinthes');
});
