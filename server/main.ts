import { startServer } from './lifecycle';
import { createServices } from './platform/services';
import { parseSettings } from './platform/settings';

async function main(): Promise<void> {
  const services = createServices(parseSettings(process.env));
  const server = await startServer(services);
  services.log.info({ host: services.settings.HOST, port: server.port }, 'server listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
