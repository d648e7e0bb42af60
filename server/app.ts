import express, { Router, type Express } from 'express';
import { getSuccessStatus } from '@/domain/api/route';
import { createErrorHandler } from './platform/errorHandler';
import { NotFoundError } from './platform/errors';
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
  router.use(express.json({ limit: 100_000 }));
  for (const { route, handleRequest } of endpoints) {
    router[ROUTER_METHODS[route.method]](route.path, async (request, response) => {
      const body = await handleRequest({ services, request, response });
      response.status(getSuccessStatus(route)).json(body);
    });
  }
  router.use(() => {
    throw new NotFoundError();
  });
  return router;
}

export function createApp(services: Services): Express {
  const app = express();
  app.disable('x-powered-by').disable('etag');
  app.use(createSecurityHeaders(services.settings));
  app.use('/api', createCorsHeaders(services.settings), createApiRouter(services));
  app.use(createWebBuildRouter(services.settings.WEB_BUILD_DIRECTORY));
  app.use(createErrorHandler(services.log));
  return app;
}
