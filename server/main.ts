import { startServer } from './lifecycle';
import { SECOND_MS } from './platform/durations';
import { createServices } from './platform/services';
import { parseSettings } from './platform/settings';

// Longer than a request or an SMTP timeout, and shorter than the 30 s that Kubernetes allows.
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** The listeners stay installed: a signal to the process group arrives a second time through npm. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main(): Promise<void> {
  const services = createServices(parseSettings(process.env));
  const { port, metricsPort, stop } = await startServer(services);
  const stopSignal = waitForStopSignal();
  services.log.info({ host: services.settings.HOST, port, metricsPort }, 'server listening');

  services.log.info({ signal: await stopSignal }, 'server stopping');
  setTimeout(() => exitWithError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms.`), SHUTDOWN_TIMEOUT_MS);
  await stop();
  process.exit(0);
}

main().catch((error: Error) => exitWithError(error.message));
