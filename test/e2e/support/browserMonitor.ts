import type { BrowserContext, ConsoleMessage } from '@playwright/test';

// Chromium itself logs every 4xx response, and every request made during `context.setOffline(true)`.
const API_REFUSAL = /^Failed to load resource: .*status of 4\d\d/;
const OFFLINE_FAILURE = /^Failed to load resource: .*ERR_INTERNET_DISCONNECTED/;

/** Collects console errors and warnings, uncaught exceptions, and requests to other origins. */
export function createBrowserMonitor(origin: string) {
  const consoleMessages: string[] = [];
  const externalUrls: string[] = [];

  function recordConsoleMessage(message: ConsoleMessage) {
    const { url } = message.location();
    if (!['error', 'warning'].includes(message.type())) return;
    if (url.startsWith(`${origin}/api/`) && API_REFUSAL.test(message.text())) return;
    if (OFFLINE_FAILURE.test(message.text())) return;
    consoleMessages.push(`${message.text()} (${url})`);
  }

  function watchContext(context: BrowserContext) {
    context.on('console', recordConsoleMessage);
    context.on('weberror', (webError) => consoleMessages.push(`Uncaught ${webError.error().stack}`));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== origin) externalUrls.push(request.url());
    });
  }

  return { consoleMessages, externalUrls, watchContext };
}
