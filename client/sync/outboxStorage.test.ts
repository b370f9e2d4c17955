import { randomUUID } from 'node:crypto';

import { buildCompany, buildLine } from '@test/builders';
import { createMemoryStorage } from '@test/fakes/storage';

import { createBlankDraft } from './draft';
import { createOperation } from './operationQueue';
import { createOutboxStorage } from './outboxStorage';

function buildOutbox(draftCount: number, lines = [buildLine()]) {
  const draft = { ...createBlankDraft(buildCompany(), null), lines };
  const operations = Array.from({ length: draftCount }, () =>
    createOperation(randomUUID(), { type: 'saveDraft', recordId: randomUUID(), draft, revision: null, updatedAt: '' }),
  );
  return { operations, dictations: [], notices: [] };
}

function setUpStorage() {
  const storage = createMemoryStorage();
  const readAfterRestart = () => createOutboxStorage(storage, randomUUID).readOutbox();
  return { storage, readAfterRestart, ...createOutboxStorage(storage, randomUUID) };
}

test('a write interrupted before its manifest leaves the previous state', async () => {
  const { storage, writeOutbox, readAfterRestart } = setUpStorage();
  const previousOutbox = buildOutbox(2);
  await writeOutbox(previousOutbox);
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.endsWith('manifest') ? Promise.reject(new Error('killed')) : setItem(key, value);

  await expect(writeOutbox(buildOutbox(3))).rejects.toThrow('killed');

  expect(await readAfterRestart()).toEqual(previousOutbox);
  expect(await storage.getAllKeys()).toHaveLength(3);
});

test('a large outbox is stored in small values', async () => {
  const { storage, writeOutbox } = setUpStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await writeOutbox(
    buildOutbox(
      100,
      Array.from({ length: 200 }, () => buildLine()),
    ),
  );

  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(100_000);
});

test('the entries of completed operations are removed', async () => {
  const { storage, writeOutbox } = setUpStorage();
  await writeOutbox(buildOutbox(2));

  await writeOutbox(buildOutbox(0));

  expect(await storage.getAllKeys()).toEqual(['outbox/manifest']);
});

test('an unknown format version is refused and left intact', async () => {
  const { storage, writeOutbox, readAfterRestart } = setUpStorage();
  await writeOutbox(buildOutbox(2));
  await storage.setItem('outbox/manifest', JSON.stringify({ version: 99 }));

  await expect(readAfterRestart()).rejects.toThrow('version=99');

  expect(await storage.getAllKeys()).toHaveLength(3);
});
