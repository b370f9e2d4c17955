import { randomUUID } from 'node:crypto';

import type { IdentityCredential, IdentityProvider, LocalFile, MailDraft, Services } from '@/services';

import { createFakeBilling } from './fakes/billing';
import { createEmitter } from './fakes/emitter';
import { createFakeFiles } from './fakes/files';
import { createFakeNetwork } from './fakes/network';
import { createFakePush } from './fakes/push';
import { createFakeRecorder } from './fakes/recorder';
import { createMemoryStorage, createMemoryTokenStorage } from './fakes/storage';
import { FakeAppleSignInButton, FakeDatePicker, FakePdfView, FakeSignaturePad } from './fakes/views';

type TestServicesOptions = Partial<Pick<Services, 'fetch' | 'createWebSocket'>> & {
  apiUrl?: string;
  /** The account that a tap on Apple or Google signs in to. */
  subject?: string;
};

export type TestServices = ReturnType<typeof createTestServices>;

async function rejectRequest(): Promise<Response> {
  throw new Error('fetch failed: createTestServices received no fetch option');
}

/** In-memory services. Calls to the system are Jest mocks, and `set…` and `emit…` methods drive the device's state. */
export function createTestServices(options: TestServicesOptions = {}) {
  // The Fetch standard blocks port 1, so the default address never opens a connection.
  const { apiUrl = 'http://127.0.0.1:1', subject = `user-${randomUUID()}` } = options;
  const network = createFakeNetwork(options.fetch ?? rejectRequest);
  const files = createFakeFiles();
  const foregroundChanges = createEmitter<boolean>();

  return {
    config: { apiUrl, privacyUrl: 'https://example.com/confidentialite', termsUrl: 'https://example.com/conditions' },
    fetch: network.fetch,
    createWebSocket: options.createWebSocket ?? network.createWebSocket,
    generateId: (): string => randomUUID(),
    identity: {
      signIn: jest.fn(async (provider: IdentityProvider): Promise<IdentityCredential | null> => ({
        provider,
        identityToken: `dev:${subject}`,
      })),
    },
    tokenStorage: createMemoryTokenStorage(),
    storage: createMemoryStorage(),
    connectivity: network.connectivity,
    appState: { subscribe: foregroundChanges.subscribe, setForeground: foregroundChanges.emit },
    recorder: createFakeRecorder(files),
    files,
    billing: createFakeBilling(),
    push: createFakePush(),
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      shareFile: jest.fn(async (_file: LocalFile) => {}),
      printFile: jest.fn(async (_file: LocalFile) => {}),
      canComposeMail: jest.fn(async () => true),
      composeMail: jest.fn(async (_draft: MailDraft) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    linking: { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async (_url: string) => {}) },
    PdfView: FakePdfView,
    SignaturePad: FakeSignaturePad,
    DatePicker: FakeDatePicker,
    AppleSignInButton: FakeAppleSignInButton as Services['AppleSignInButton'],
  };
}
