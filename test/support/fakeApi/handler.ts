import type { ParsedRouteInput, Route, RouteOutput } from '@/domain/api/route';
import type { Worker } from '@/domain/api/workers';
import type { FakeData } from './data';

export interface FakeContext {
  data: FakeData;
  today: string;
  /** Undefined for a public route, as is `session`. */
  viewer: Worker;
  session: FakeData['sessions'][number];
}

/** `handle` gets parsed input from a viewer who has the route's access level, and throws the server's errors. */
export function defineHandler<R extends Route>(
  route: R,
  handle: (context: FakeContext, input: ParsedRouteInput<R>) => RouteOutput<R> | Promise<RouteOutput<R>>,
) {
  return { route, handle };
}
