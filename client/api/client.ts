import createClient, { type Client } from 'openapi-fetch';

import type { LocalFile, Services } from '@/services';

import { ApiError, createResponseError, hasErrorCode, NETWORK_FAILURE, type ApiErrorCode } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
// Three minutes of audio weigh 5.8 MB, which takes this long at 160 kbit/s.
const TRANSFER_TIMEOUT_MS = 300_000;

export type ApiClient = Client<paths> & {
  /** Saves the response to `GET path` as a temporary file. Rejects with an `ApiError` when the request fails. */
  downloadFile(path: string, fileName: string): Promise<LocalFile>;
  /** Like `downloadFile`, but keeps the body in memory. */
  downloadBytes(path: string): Promise<Uint8Array>;
};

interface Credentials {
  sessionToken: string;
  onUnauthorized(code: ApiErrorCode): void;
}

type FormFields = Record<string, string | Blob | undefined>;

/** openapi-fetch copies the options that it does not know onto the request. */
export type ApiRequest = Request & { timeoutMs?: number; formFields?: FormFields };

type FetchResult<Data> = { data?: Data; error?: unknown; response: Response };

function throwNetworkError(cause: unknown): never {
  throw new ApiError(NETWORK_FAILURE, { cause });
}

async function readResponseError(response: Response): Promise<ApiError> {
  return createResponseError(response.status, await response.json().catch(() => null));
}

function getTimeoutMs({ timeoutMs, formFields = {} }: ApiRequest): number {
  const hasFile = Object.values(formFields).some((value) => typeof value === 'object');
  return timeoutMs ?? (hasFile ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
}

export function createApiClient(services: Services, credentials?: Credentials): ApiClient {
  const baseUrl = services.config.apiUrl;
  const headers = credentials && { Authorization: `Bearer ${credentials.sessionToken}` };

  async function sendRequest(request: ApiRequest): Promise<Response> {
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(getTimeoutMs(request))]);
    const response = await services.fetch(request, { signal });
    if (response.status === 401) {
      const { code } = await readResponseError(response.clone());
      credentials?.onUnauthorized(code);
    }
    return response;
  }

  async function startDownload(path: string): Promise<Response> {
    const request = Object.assign(new Request(baseUrl + path, { headers }), { timeoutMs: TRANSFER_TIMEOUT_MS });
    const response = await sendRequest(request).catch(throwNetworkError);
    if (!response.ok) {
      throw await readResponseError(response);
    }
    return response;
  }

  async function downloadFile(path: string, fileName: string): Promise<LocalFile> {
    return services.files.saveDownload(await startDownload(path), fileName);
  }

  async function downloadBytes(path: string): Promise<Uint8Array> {
    const response = await startDownload(path);
    return new Uint8Array(await response.arrayBuffer().catch(throwNetworkError));
  }

  return { ...createClient<paths>({ baseUrl, headers, fetch: sendRequest }), downloadFile, downloadBytes };
}

/** Resolves with the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Data>(request: Promise<FetchResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(throwNetworkError);
  if (!response.ok) {
    throw createResponseError(response.status, error);
  }
  return data as Data;
}

/** Like `unwrapResponse`, but resolves with null when the API answers with `missingCode`. */
export async function unwrapOptionalResponse<Data>(
  request: Promise<FetchResult<Data>>,
  missingCode: ApiErrorCode = 'not_found',
): Promise<Data | null> {
  try {
    return await unwrapResponse(request);
  } catch (error) {
    if (hasErrorCode(error, missingCode)) {
      return null;
    }
    throw error;
  }
}

/** Returns the request options that send `fields` as multipart form data, with a longer timeout for a file. */
export function createUploadOptions<const Fields extends FormFields>(fields: Fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  // The generated schema types a binary field as a string.
  const body = fields as { [Name in keyof Fields]: Fields[Name] extends Blob ? string : Fields[Name] };
  return { body, bodySerializer: () => formData, formFields: fields };
}
