import type { ErrorBody } from '@/domain/api/route';

/** A refusal whose `message` is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(message);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(message = 'Your session has ended. Sign in again.', code = 'unauthenticated') {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message = 'You do not have access to this.', code = 'forbidden') {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message = 'This does not exist, or it was deleted.') {
    super(404, 'not_found', message);
  }
}

/** Invalid input or a broken business rule. `field` names the input that the message belongs beside. */
export class RuleError extends ApiError {
  constructor(code: string, message: string, field?: string) {
    super(422, code, message, field ? { [field]: message } : undefined);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    readonly retryAfterSeconds: number,
    message = 'Too many requests. Wait a moment and try again.',
  ) {
    super(429, 'rate_limited', message);
  }
}

export class UnavailableError extends ApiError {
  constructor(message: string) {
    super(503, 'unavailable', message);
  }
}

/** A 404 for an id in the path, and a 422 for one in the input `field`. `subject` starts the message. */
export function createUnknownRecordError(code: string, subject: string, field?: string): ApiError {
  const message = `${subject} does not exist, or was deleted.`;
  return field ? new RuleError(code, `${message} Choose another.`, field) : new NotFoundError(message);
}

/** Refuses an edit that was made from a stale copy. An edit without a version always passes. */
export function assertCurrentVersion(record: { version: number }, sentVersion?: number | null): void {
  if (typeof sentVersion === 'number' && sentVersion !== record.version) {
    throw new RuleError(
      'stale_version',
      'Someone else changed this while you were editing. Review their change and save again.',
    );
  }
}
