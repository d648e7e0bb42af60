import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type { ErrorBody } from '@/domain/api/route';
import { ApiError, NotFoundError, RateLimitError, RuleError } from './errors';

const UNIQUE_VIOLATION = '23505';

function convertToApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  // Express throws URIError for a path with broken percent-encoding.
  if (error instanceof URIError) return new NotFoundError();
  // A create repeats the id of a record whose idempotency key has expired.
  if (
    error instanceof DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint?.endsWith('_pkey')
  ) {
    return new RuleError('id_reused', 'This was already saved. Check it before you save again.');
  }
  // The body parser's errors carry an HTTP status.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) return new ApiError(413, 'too_large', 'The request is larger than 100 kB.');
  if (status === 400 || status === 415)
    return new ApiError(400, 'unreadable_body', 'The request is not valid JSON.');
  return undefined;
}

export function createErrorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    let apiError = convertToApiError(error);
    if (!apiError) {
      // Only the stack is logged: the other properties of a database error quote row values.
      log.error({ stack: error instanceof Error ? error.stack : undefined }, 'request failed');
      apiError = new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
    }
    if (apiError instanceof RateLimitError) response.set('Retry-After', String(apiError.retryAfterSeconds));
    const body: ErrorBody = { code: apiError.code, message: apiError.message, fields: apiError.fields };
    response.status(apiError.status).json(body);
  };
}
