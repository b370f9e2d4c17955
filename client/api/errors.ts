import type { Schemas } from './types';

/** The server's codes, plus two for a request that got no response from the API itself. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'unexpected_response';

/** The serializable part of an `ApiError`. `status` is null when no response arrived. */
export interface ApiFailure {
  status: number | null;
  code: ApiErrorCode;
  fieldErrors: Schemas['FieldError'][];
}

export class ApiError extends Error implements ApiFailure {
  readonly status: ApiFailure['status'];
  readonly code: ApiFailure['code'];
  readonly fieldErrors: ApiFailure['fieldErrors'];

  constructor({ status, code, fieldErrors }: ApiFailure, options?: ErrorOptions) {
    super(`API request failed with status=${status} code=${code}`, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export const NETWORK_FAILURE: ApiFailure = { status: null, code: 'network_error', fieldErrors: [] };

export function isApiFailure(value: unknown): value is ApiFailure {
  return typeof value === 'object' && value !== null && 'code' in value && 'fieldErrors' in value;
}

export function toApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) {
    return { status: error.status, code: error.code, fieldErrors: error.fieldErrors };
  }
  console.warn('Request failed with an unexpected error', error);
  return { status: null, code: 'internal_error', fieldErrors: [] };
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return isApiFailure(error) && codes.includes(error.code);
}

/** Tells whether the same request can succeed later, which for a 401 is after the next sign-in. */
export function isRetryable({ status, code }: ApiFailure): boolean {
  return status === null || status === 401 || status === 429 || status >= 500 || code === 'unexpected_response';
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

/** `body` is not the API's JSON when a proxy or a captive portal answered instead. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) {
    return new ApiError({ status, code: body.code, fieldErrors: body.fieldErrors ?? [] }, { cause: body.detail });
  }
  return new ApiError({ status, code: status === 413 ? 'file_too_large' : 'unexpected_response', fieldErrors: [] });
}
