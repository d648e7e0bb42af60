import express, { Router, type Express } from 'express';
import once from 'lodash/once';
import { getSuccessStatus } from '@/domain/api/route';
import { createErrorHandler } from './platform/errorHandler';
import { NotFoundError } from './platform/errors';
import { requireJsonContentType } from './platform/input';
import { buildOpenApiDocument } from './platform/openApi';
import { createRequestLog, type RequestObserver } from './platform/requestLog';
import { createCorsHeaders, createSecurityHeaders } from './platform/securityHeaders';
import type { Services } from './platform/services';
import { createWebBuildRouter } from './platform/webBuild';
import { endpoints } from './registry';

const ROUTER_METHODS = { GET: 'get', POST: 'post', PATCH: 'patch', DELETE: 'delete' } as const;

function createApiRouter(services: Services): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.use(requireJsonContentType, express.json({ limit: 100_000 }));
  for (const { route, handleRequest } of endpoints) {
    router[ROUTER_METHODS[route.method]](route.path, async (request, response) => {
      const body = await handleRequest({ services, request, response });
      response.status(getSuccessStatus(route)).json(body);
    });
  }
  const routes = endpoints.map(({ route }) => route);
  const getOpenApiJson = once(() =>
    JSON.stringify(buildOpenApiDocument(routes, services.settings.PUBLIC_URL)),
  );
  router.get('/openapi.json', (_request, response) => response.type('json').send(getOpenApiJson()));
  router.use(() => {
    throw new NotFoundError();
  });
  return router;
}

export function createApp(services: Services, observeRequest?: RequestObserver): Express {
  const app = express();
  app.disable('x-powered-by').disable('etag');
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  app.use(createRequestLog(services.log, observeRequest));
  app.use(createSecurityHeaders(services.settings));
  app.use('/api', createCorsHeaders(services.settings), createApiRouter(services));
  app.use(createWebBuildRouter(services.settings.WEB_BUILD_DIRECTORY));
  app.use(createErrorHandler(services.log));
  return app;
}
