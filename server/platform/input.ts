import type { NextFunction, Request, Response } from 'express';
import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';
import omitBy from 'lodash/omitBy';
import type { z } from 'zod';
import type { ParsedRouteInput, Route } from '@/domain/api/route';
import { ApiError, NotFoundError } from './errors';

const MAX_REPORTED_FIELDS = 20;

/** The JSON parser skips a body of another type, which would turn an edit into a successful no-op. */
export function requireJsonContentType(request: Request, _response: Response, next: NextFunction): void {
  if (request.is('json') === false && request.headers['content-length'] !== '0') {
    throw new ApiError(400, 'unreadable_body', 'Send the request body with Content-Type: application/json.');
  }
  next();
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const fieldName = path.findLast((key) => typeof key === 'string');
  return fieldName ? `${capitalize(lowerCase(fieldName.replace(/Ids?$/, '')))}: ${message}` : message;
}

/** Refuses invalid `input` with a 422 that carries a message per field. */
export function parseFields<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS);
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) fields[path.join('.')] ??= message;
  const [message = 'Check what you entered.'] = issues.map(describeIssue);
  throw new ApiError(422, 'invalid_input', message, fields);
}

function parsePathParams(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (!result.success) throw new NotFoundError();
  return result.data;
}

/** A cleared filter, as in `?orgUnit=&period=`, is an absent one. */
function omitEmptyValues(query: Request['query']): unknown {
  return omitBy(query, (value) => value === '');
}

export function parseRouteInput<R extends Route>(route: R, request: Request): ParsedRouteInput<R> {
  return {
    params: route.params && parsePathParams(route.params, request.params),
    query: route.query && parseFields(route.query, omitEmptyValues(request.query)),
    body: route.body && parseFields(route.body, request.body ?? {}),
  } as ParsedRouteInput<R>;
}
