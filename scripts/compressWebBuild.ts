// Writes a .br and a .gz copy beside each compressible file, so the server compresses nothing per request.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { gzipAsync } from '@gfx/zopfli';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = readFileSync(filePath);
  const [brotliContent, gzipContent] = await Promise.all([
    promisify(brotliCompress)(content),
    // Zopfli writes standard gzip, 3% smaller than zlib's best.
    gzipAsync(content, { numiterations: 1 }),
  ]);
  writeFileSync(`${filePath}.br`, brotliContent);
  writeFileSync(`${filePath}.gz`, gzipContent);
}

const [, , buildDirectory] = process.argv;
if (!buildDirectory) throw new Error('Usage: compressWebBuild.ts BUILD_DIRECTORY');

for (const relativePath of readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })) {
  if (COMPRESSIBLE_FILE.test(relativePath)) void compressFile(path.join(buildDirectory, relativePath));
}
