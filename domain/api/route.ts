import type { z } from 'zod';

/** The lowest role that may call a route. Handlers check the viewer's relation to the record. */
export type Access = 'public' | 'employee' | 'manager' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** Defaults to 200, or to 204 when the route has no `response`. */
  status?: 201;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
}

type InputPart = 'params' | 'query' | 'body';

/** The arguments that a caller sends. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** The arguments after parsing, as the handler receives them. */
export type ParsedRouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteOutput<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}

export function buildPath(route: Route, params: unknown): string {
  const values = params as Record<string, string | number>;
  return route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(values[name])));
}

export interface ErrorBody {
  code: string;
  /** Fit to show to the user. */
  message: string;
  /** Messages by input field, with dotted paths for nested fields. */
  fields?: Record<string, string>;
}
