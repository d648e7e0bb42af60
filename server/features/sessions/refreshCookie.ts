import { parseCookie } from 'cookie';
import type { CookieOptions } from 'express';
import type { Tokens } from '@/domain/api/sessions';
import type { HttpContext } from '@/server/platform/endpoint';
import { SESSION_LIFETIME_MS } from './queries';
import type { TokenPair } from './tokens';

function describeCookie({ services }: HttpContext): { name: string; options: CookieOptions } {
  const secure = new URL(services.settings.PUBLIC_URL).protocol === 'https:';
  return {
    // The prefix stops other subdomains from setting the cookie. Browsers accept it only with Secure.
    name: secure ? '__Host-orrery_refresh' : 'orrery_refresh',
    options: { httpOnly: true, sameSite: 'strict', secure, path: '/' },
  };
}

export function readRefreshCookie(http: HttpContext): string | undefined {
  return parseCookie(http.request.headers.cookie ?? '')[describeCookie(http).name];
}

/** Returns the tokens that are left for the response body. */
export function moveRefreshTokenToCookie(
  http: HttpContext,
  { accessToken, refreshToken }: TokenPair,
): Tokens {
  const { name, options } = describeCookie(http);
  http.response.cookie(name, refreshToken, { ...options, maxAge: SESSION_LIFETIME_MS });
  return { accessToken };
}

export function clearRefreshCookie(http: HttpContext): void {
  const { name, options } = describeCookie(http);
  http.response.clearCookie(name, options);
}
