import { createErrorResponse } from '@test/account';
import { createTestServices } from '@test/services';

import { createApiClient, createUploadOptions, unwrapResponse } from './client';

function setUpClient(createResponse: () => Response) {
  const fetch = jest.fn(async (_request: string | Request) => createResponse());
  const services = createTestServices({ fetch });
  const api = createApiClient(services, { sessionToken: 'token', onUnauthorized: jest.fn() });
  return { api, services, getRequest: () => fetch.mock.lastCall?.[0] as Request };
}

afterEach(() => jest.restoreAllMocks());

test('a request carries the session token as a bearer header', async () => {
  const { api, getRequest } = setUpClient(() => Response.json([]));

  await api.GET('/clients');

  expect(getRequest().headers.get('Authorization')).toBe('Bearer token');
});

test.each([
  [413, 'file_too_large'],
  [404, 'unexpected_response'],
  [502, 'unexpected_response'],
  [200, 'network_error'],
])('an HTML page with status %i becomes %s', async (status, code) => {
  const { api } = setUpClient(() => new Response('<html></html>', { status }));

  await expect(unwrapResponse(api.GET('/clients'))).rejects.toMatchObject({ code });
});

test('an upload has a longer timeout than other requests', async () => {
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout');
  const { api } = setUpClient(() => Response.json({}));

  await api.GET('/clients');
  await api.POST('/dictations', createUploadOptions({ id: '1', audio: new Blob(['audio']) }));

  expect(createTimeoutSignal.mock.calls).toEqual([[15_000], [300_000]]);
});

test('a download is authenticated and saved to a file', async () => {
  const { api, services, getRequest } = setUpClient(() => new Response('%PDF'));

  const file = await api.downloadFile('/quotes/1/pdf', 'devis.pdf');

  expect(Buffer.from(services.files.readBytes(file)).toString()).toBe('%PDF');
  expect(getRequest().headers.get('Authorization')).toBe('Bearer token');
});

test('a refused download rejects with the error code', async () => {
  const { api } = setUpClient(() => createErrorResponse(404, 'not_found'));

  await expect(api.downloadFile('/quotes/1/pdf', 'devis.pdf')).rejects.toMatchObject({ code: 'not_found' });
});
