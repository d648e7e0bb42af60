import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { REQUEST_ID_HEADER } from './requestLog';
import type { Settings } from './settings';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createSecurityHeaders({ PUBLIC_URL }: Settings): RequestHandler {
  // Over plain HTTP, browsers reject these headers or upgrade every asset request to HTTPS.
  const usesHttps = new URL(PUBLIC_URL).protocol === 'https:';
  return helmet({
    strictTransportSecurity: usesHttps,
    crossOriginOpenerPolicy: usesHttps,
    originAgentCluster: usesHttps,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        connectSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        // react-native-web and expo-font create <style> elements at run time and take no nonce.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: usesHttps ? [] : null,
      },
    },
  });
}

export function createCorsHeaders({ ALLOWED_ORIGINS }: Settings): RequestHandler {
  return cors({
    origin: ALLOWED_ORIGINS,
    credentials: true,
    exposedHeaders: ['Retry-After', REQUEST_ID_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
