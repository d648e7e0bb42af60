import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_WEB_BUILD_DIRECTORY } from '@/server/platform/settings';
import { createMigratedDatabase } from '@/test/support/database';

export default async function createTemplateDatabase() {
  if (!existsSync(path.join(DEFAULT_WEB_BUILD_DIRECTORY, 'index.html'))) {
    throw new Error(`No browser build in ${DEFAULT_WEB_BUILD_DIRECTORY}. Run npm run build:web first.`);
  }
  const template = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return template.drop;
}
