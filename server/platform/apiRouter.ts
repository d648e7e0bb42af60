import express, { Router, type RequestHandler, type Response } from 'express';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import { getSuccessStatus } from '@/domain/api/route';
import type { Endpoint } from './endpoint';
import { NotFoundError } from './errors';
import { requireJsonContentType } from './input';
import { buildOpenApiDocument } from './openApi';
import { createApiHeaders } from './securityHeaders';
import type { Services } from './services';

const ROUTER_METHODS = { GET: 'get', POST: 'post', PATCH: 'patch', DELETE: 'delete' } as const;
const BODY_PARSERS = [requireJsonContentType, express.json({ limit: 100_000 })];

/** For example 'workers' for '/workers/:id/notes'. */
function getResourceName(path: string): string {
  return path.split('/', 2)[1]?.toLowerCase() ?? '';
}

/** `response.json` also parses the content type and evaluates cache headers, for every reply. */
function sendJson(response: Response, json: string | undefined): void {
  if (json !== undefined) response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}

function createResourceRouter(services: Services, endpoints: Endpoint[]): Router {
  const router = Router();
  for (const { route, handleRequest } of endpoints) {
    const bodyParsers = route.method === 'GET' ? [] : BODY_PARSERS;
    router[ROUTER_METHODS[route.method]](route.path, ...bodyParsers, async (request, response) => {
      const body = await handleRequest({ services, request, response });
      sendJson(response.status(getSuccessStatus(route)), JSON.stringify(body));
    });
  }
  return router;
}

/** A router tests its paths one by one, so each resource gets its own. */
function createResourceDispatcher(services: Services, endpoints: Endpoint[]): RequestHandler {
  const endpointsByResource = groupBy(endpoints, ({ route }) => getResourceName(route.path));
  const routers = new Map(
    Object.entries(endpointsByResource).map(([name, group]) => [name, createResourceRouter(services, group)]),
  );
  return (request, response, next) => {
    const router = routers.get(getResourceName(request.path));
    if (router) router(request, response, next);
    else next();
  };
}

export function createApiRouter(services: Services, endpoints: Endpoint[]): Router {
  const routes = endpoints.map(({ route }) => route);
  const getOpenApiJson = once(() =>
    JSON.stringify(buildOpenApiDocument(routes, services.settings.PUBLIC_URL)),
  );
  return Router()
    .use(createApiHeaders(services.settings), createResourceDispatcher(services, endpoints))
    .get('/openapi.json', (_request, response) => sendJson(response, getOpenApiJson()))
    .use(() => {
      throw new NotFoundError();
    });
}
