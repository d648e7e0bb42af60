import express, { type Express } from 'express';
import { createApiRouter } from './platform/apiRouter';
import { createErrorHandler } from './platform/errorHandler';
import { createRequestLog, type RequestObserver } from './platform/requestLog';
import { createPageHeaders } from './platform/securityHeaders';
import type { Services } from './platform/services';
import { createWebBuildRouter } from './platform/webBuild';
import { endpoints } from './registry';

export function createApp(services: Services, observeRequest?: RequestObserver): Express {
  const { settings, log } = services;
  const app = express();
  app.disable('x-powered-by').disable('etag');
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(createRequestLog(log, observeRequest));
  app.use('/api', createApiRouter(services, endpoints));
  app.use(createPageHeaders(settings), createWebBuildRouter(settings.WEB_BUILD_DIRECTORY));
  app.use(createErrorHandler(log));
  return app;
}
