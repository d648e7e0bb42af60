import type { Page } from '@playwright/test';
import { STORAGE_KEYS } from '@/lib/storage';

/** Leaves the browser with the refresh cookie and the stored values of a completed sign-in. */
export async function storeSession(
  page: Page,
  credentials: { tenantCode: string; email: string; password: string },
) {
  // This unloads a running app, and gives access to the origin's storage.
  await page.goto('/api/health');
  const signInResponse = await page.request.post('/api/auth/sign-in', {
    data: { ...credentials, useCookie: true },
    failOnStatusCode: true,
  });
  const workerResponse = await page.request.get('/api/me', {
    headers: { authorization: `Bearer ${(await signInResponse.json()).accessToken}` },
    failOnStatusCode: true,
  });
  await page.evaluate(
    ({ keys, worker }) => {
      localStorage.clear();
      localStorage.setItem(keys.tenant, JSON.stringify(worker.tenant));
      localStorage.setItem(keys.worker, JSON.stringify(worker));
    },
    { keys: STORAGE_KEYS, worker: await workerResponse.json() },
  );
}
