import type { Schemas } from '@/api/types';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(`status=${status} code=${code}`);
  }
}
