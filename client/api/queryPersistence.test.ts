import { buildClient, buildLibraryItem } from '@test/builders';
import { createMemoryStorage } from '@test/fakes/storage';
import { waitUntil } from '@test/phone';

import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { createQueryPersistence } from './queryPersistence';

const RECORD_COUNT = 2000;
const CLIENT = buildClient({
  kind: 'business',
  name: 'Syndic de copropriété Les Jardins de l’Erdre',
  email: 'comptabilite.fournisseurs@example.com',
  address: 'Résidence Les Tilleuls, bâtiment B\n128 boulevard du Général-de-Gaulle\n44240 La Chapelle-sur-Erdre',
  siren: '123456782',
  vatNumber: 'FR11123456782',
});
const LIBRARY_ITEM = buildLibraryItem({ label: 'Fourniture et pose de carrelage en grès cérame. '.repeat(5) });

test.each([
  ['clients', queryKeys.clients, CLIENT],
  ['library items', queryKeys.libraryItems, LIBRARY_ITEM],
])('2,000 %s are restored after a restart', async (_name, queryKey, record) => {
  const storage = createMemoryStorage();
  const [queryClient, restoredQueryClient] = [createQueryClient(), createQueryClient()];
  createQueryPersistence(queryClient, storage).persistChanges();
  queryClient.setQueryData(queryKey, Array(RECORD_COUNT).fill(record));
  await waitUntil(async () => (await storage.getAllKeys()).length > 0);

  await createQueryPersistence(restoredQueryClient, storage).restoreQueries();

  expect(restoredQueryClient.getQueryData(queryKey)).toHaveLength(RECORD_COUNT);
});
