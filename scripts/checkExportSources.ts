// Fails when a production bundle contains a module from dev/, test/ or bench/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['web', 'ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\//;

function listBundleSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, `${fileName}.map`), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const [, , exportDirectory] = process.argv;
if (!exportDirectory) throw new Error('Usage: checkExportSources.ts EXPORT_DIRECTORY');

for (const platform of PLATFORMS) {
  const sources = listBundleSources(path.join(exportDirectory, '_expo/static/js', platform));
  // Guards against a change of the path format, after which nothing would match.
  if (!sources.includes('/App.tsx')) throw new Error(`The ${platform} source maps do not list /App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} export contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
