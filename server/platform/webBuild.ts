import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { NotFoundError } from './errors';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_ASSET_PATH = /^\/(_expo\/static|assets)\//;

function isAppAddress(urlPath: string): boolean {
  return !HASHED_ASSET_PATH.test(urlPath) && path.posix.extname(urlPath) === '';
}

function getCacheControl(buildDirectory: string, filePath: string): string {
  const urlPath = `/${path.relative(buildDirectory, filePath).replaceAll(path.sep, '/')}`;
  return HASHED_ASSET_PATH.test(urlPath) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the browser build. Every address is a 404 when `buildDirectory` does not exist. */
export function createWebBuildRouter(buildDirectory: string): Router {
  const router = Router();
  router.use((request, _response, next) => {
    if (isAppAddress(request.path)) request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(path.resolve(buildDirectory), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        acceptRanges: false,
        redirect: false,
        setHeaders: (response, filePath) =>
          response.setHeader('Cache-Control', getCacheControl(buildDirectory, filePath)),
      },
    }),
  );
  router.use(() => {
    throw new NotFoundError();
  });
  return router;
}
