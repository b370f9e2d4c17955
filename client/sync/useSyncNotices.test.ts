import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useAccount } from '@/session';
import { createErrorResponse, setUpAccount } from '@test/account';
import { renderAccountHook } from '@test/render';

import { createQuoteCommands } from './quoteCommands';
import { useSyncNotices } from './useSyncNotices';

async function setUpNotices() {
  const testContext = await setUpAccount();
  const { result } = await renderAccountHook(testContext.services, function useOutboxWithNotices() {
    useSyncNotices();
    return useAccount().outbox;
  });
  const { createDraft, updateDraft } = createQuoteCommands(result.current);
  const saveDraft = () => act(() => updateDraft(createDraft(), () => ({ title: 'Salon' })));
  return { ...testContext, saveDraft, store: result.current.store };
}

afterEach(() => jest.restoreAllMocks());

test('a conflict is shown until the user dismisses it', async () => {
  const { saveDraft, store, stubNextRequest } = await setUpNotices();
  stubNextRequest(/^POST \/quotes/, () => createErrorResponse(409, 'duplicate_id'));
  await saveDraft();
  await screen.findByText(/Vos modifications sont conservées dans un nouveau brouillon/);

  await userEvent.press(screen.getByRole('button', { name: 'Plus tard' }));

  expect(store.getState().notices).toEqual([]);
});

test('a failed write to storage is shown, and the draft still reaches the server', async () => {
  const { saveDraft, services, backend } = await setUpNotices();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await saveDraft();

  expect(await screen.findByText(/Enregistrement impossible sur ce téléphone/)).toBeOnTheScreen();
  await waitFor(() => expect(backend.quotes.size).toBe(1));
});
