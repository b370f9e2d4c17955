import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import type { TestServices } from './services';

export function createSilence(seconds: number): Int16Array {
  return new Int16Array(seconds * 16_000);
}

/** Starts a recording on the Dictation screen, and leaves it running after `samples`. */
export async function recordSamples({ recorder }: TestServices, samples: Int16Array): Promise<void> {
  await pressButton('Commencer la dictée');
  await screen.findByRole('timer');
  await act(() => recorder.emitSamples(samples));
}

export async function typeTranscript(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(/^(Travaux, quantités et prix|Texte de la dictée)$/), text);
}

export async function submitText(text: string): Promise<void> {
  await pressButton('Écrire plutôt');
  await typeTranscript(text);
  await pressButton('Créer les lignes');
}

export function findEditor() {
  return screen.findByRole('heading', { name: 'Brouillon' }, { timeout: 60_000 });
}
