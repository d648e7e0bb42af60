import type { SignedInUser } from '@/dev/signIn';
import { buildPath, type Route } from '@/domain/api/route';

export interface RequestInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface RouteReply {
  status: number;
  text: string;
}

export function buildRouteUrl(apiUrl: string, route: Route, { params, query }: RequestInput): string {
  const url = new URL(apiUrl + buildPath(route, params));
  url.search = new URLSearchParams(query as Record<string, string> | undefined).toString();
  return url.href;
}

/** A null `user` sends the request signed out. */
export async function buildRequestInit(
  user: SignedInUser | null,
  route: Route,
  input: RequestInput,
): Promise<RequestInit> {
  return {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(user && { authorization: `Bearer ${await user.getAccessToken()}` }),
    },
    body: JSON.stringify(input.body),
  };
}

export async function sendRouteRequest(
  apiUrl: string,
  user: SignedInUser | null,
  route: Route,
  input: RequestInput,
): Promise<RouteReply> {
  const response = await fetch(
    buildRouteUrl(apiUrl, route, input),
    await buildRequestInit(user, route, input),
  );
  return { status: response.status, text: await response.text() };
}
