import type { ErrorRequestHandler } from 'express';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import type { ErrorBody } from '@/domain/api/route';
import { ApiError, NotFoundError, RateLimitError, RuleError } from './errors';
import { REQUEST_ID_HEADER } from './requestLog';

const UNIQUE_VIOLATION = '23505';
const QUERY_CANCELED = '57014';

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
  if (error instanceof DatabaseError && error.code === QUERY_CANCELED) {
    return new ApiError(
      503,
      'timeout',
      'This took too long, and nothing was changed. Try again in a moment.',
    );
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
    const apiError =
      convertToApiError(error) ??
      new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
    if (apiError.status >= 500)
      log.error({ requestId: response.get(REQUEST_ID_HEADER), error }, 'request failed');
    response.locals.errorCode = apiError.code;
    if (apiError instanceof RateLimitError) response.set('Retry-After', String(apiError.retryAfterSeconds));
    const body: ErrorBody = { code: apiError.code, message: apiError.message, fields: apiError.fields };
    response.status(apiError.status).json(body);
  };
}
