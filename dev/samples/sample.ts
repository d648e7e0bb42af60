import type { SignedInUser } from '@/dev/signIn';
import { getSuccessStatus, type Route, type RouteInput, type RouteOutput } from '@/domain/api/route';
import type { Services } from '@/server/platform/services';
import { sendRouteRequest, type RequestInput } from './client';

/** An existing tenant of any size, to which samples add the records that they need. */
export interface SampleTenant {
  services: Services;
  apiUrl: string;
  tenantId: string;
  tenantCode: string;
  today: string;
  orgUnitId: string;
  /** An active time off type. */
  typeId: string;
  admin: SignedInUser;
  manager: SignedInUser;
}

export interface SampleContext extends SampleTenant {
  /** The worker whom the request is about: a direct report of `manager` in `orgUnitId`. */
  subject: SignedInUser;
}

export type Caller = 'admin' | 'manager' | 'subject' | 'anonymous';

/** Finds or creates the record whose id goes into the path. */
type RecordSource = (context: SampleContext) => { id: string } | Promise<{ id: string }>;

export interface Sample<R extends Route = Route> {
  route: R;
  caller: Caller;
  /** Creates the records that the request needs, and returns input with which it succeeds. */
  buildInput(context: SampleContext): RequestInput | Promise<RequestInput>;
}

export function defineSample<R extends Route>(
  route: R,
  caller: Caller,
  buildInput: (context: SampleContext) => NoInfer<RouteInput<R>> | Promise<NoInfer<RouteInput<R>>>,
): Sample<R> {
  return { route, caller, buildInput: async (context) => (await buildInput(context)) as RequestInput };
}

/** For routes that require no input. */
export function defineEmptySamples(caller: Caller, routes: Route[]): Sample[] {
  return routes.map((route) => ({ route, caller, buildInput: () => ({}) }));
}

/** For routes whose only required input is the id in the path. */
export function defineIdSamples(caller: Caller, getRecord: RecordSource, routes: Route[]): Sample[] {
  return routes.map((route) => ({
    route,
    caller,
    buildInput: async (context) => ({ params: { id: (await getRecord(context)).id } }),
  }));
}

/** For a route that takes the id in the path and a fixed body. */
export function defineBodySample<R extends Route>(
  route: R,
  caller: Caller,
  getRecord: RecordSource,
  body: RouteInput<R>['body' & keyof R],
): Sample<R> {
  return {
    route,
    caller,
    buildInput: async (context) => ({ params: { id: (await getRecord(context)).id }, body }),
  };
}

export function getSubject({ subject }: SampleContext): SignedInUser {
  return subject;
}

export function getCaller(context: SampleContext, { caller }: Sample): SignedInUser | null {
  return caller === 'anonymous' ? null : context[caller];
}

export async function callRoute<R extends Route>(
  { apiUrl }: SampleTenant,
  user: SignedInUser | null,
  route: R,
  input: RequestInput,
): Promise<RouteOutput<R>> {
  const { status, text } = await sendRouteRequest(apiUrl, user, route, input);
  if (status !== getSuccessStatus(route)) {
    throw new Error(`${route.method} ${route.path} returned ${status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

/** Returns a function that sends `sample`, for other samples that need its result. */
export function createSender<R extends Route>(
  sample: Sample<R>,
): (context: SampleContext) => Promise<RouteOutput<R>> {
  return async (context) =>
    callRoute(context, getCaller(context, sample), sample.route, await sample.buildInput(context));
}
