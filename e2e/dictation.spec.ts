import { IS_SPEECH_TEST_SKIPPED, SPEECH_SKIP_REASON } from '@test/speechModel';

import { pressButton, recordSpeech } from './support/dictation';
import { expect, test } from './support/fixtures';

test.skip(IS_SPEECH_TEST_SKIPPED, SPEECH_SKIP_REASON);

test('check 3: speech from the microphone becomes two lines with their totals', async ({ page, server, openApp }) => {
  await openApp(await server.createAccount({ trade: 'tiler' }));

  await recordSpeech(page, 7);
  await pressButton(page, 'Terminer la dictée');

  await expect(page.getByRole('heading', { name: 'Brouillon' })).toBeVisible();
  await expect(page.getByText('12 m² × 45,00 € · TVA 10 %')).toBeVisible();
  await expect(page.getByText('Forfait · TVA 10 %')).toBeVisible();
  await expect(page.getByText('924,00 €').last()).toBeVisible();
});
