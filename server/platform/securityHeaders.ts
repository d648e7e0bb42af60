import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { REQUEST_ID_HEADER } from './requestLog';
import type { Settings } from './settings';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Over plain HTTP, browsers reject some headers or upgrade every asset request to HTTPS. */
function isHttps(url: string): boolean {
  return new URL(url).protocol === 'https:';
}

export function createPageHeaders({ PUBLIC_URL }: Settings): RequestHandler {
  const usesHttps = isHttps(PUBLIC_URL);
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

/** The headers that OWASP recommends for JSON replies. Helmet's others concern documents only. */
export function createApiHeaders({ PUBLIC_URL, ALLOWED_ORIGINS }: Settings): RequestHandler[] {
  const headers = new Map([
    ['Cache-Control', 'no-store'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
    ['X-Content-Type-Options', 'nosniff'],
  ]);
  if (isHttps(PUBLIC_URL)) headers.set('Strict-Transport-Security', 'max-age=31536000; includeSubDomains');
  const setHeaders: RequestHandler = (_request, response, next) => {
    response.setHeaders(headers);
    next();
  };
  const setCorsHeaders = cors({
    origin: ALLOWED_ORIGINS,
    credentials: true,
    exposedHeaders: ['Retry-After', REQUEST_ID_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  return ALLOWED_ORIGINS.length > 0 ? [setHeaders, setCorsHeaders] : [setHeaders];
}
