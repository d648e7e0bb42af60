import { isAxiosError, isCancel } from 'axios';
import type { ErrorBody } from '@/domain/api/route';

/** A failed API call. `message` is fit to show, and `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function createSignedOutError(): ApiError {
  return new ApiError(401, { code: 'signed_out', message: 'You are signed out.' });
}

/** Converts an axios error, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) return createSignedOutError();
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (!error.response) {
    return error.code === 'ETIMEDOUT'
      ? new ApiError(null, { code: 'timeout', message: 'The server took too long to answer. Try again.' })
      : new ApiError(null, {
          code: 'network',
          message: 'The server could not be reached. Check your connection and try again.',
        });
  }
  // A proxy in front of the server answers with its own body.
  const { status, data } = error.response;
  return new ApiError(status, {
    code: data?.code ?? 'unavailable',
    message: data?.message ?? 'The server is not available right now. Try again in a moment.',
    fields: data?.fields,
  });
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** True for a timeout, a lost connection or a 5xx, after which the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
