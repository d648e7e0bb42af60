// Writes a .br and a .gz copy beside each compressible file, so the server compresses nothing per request.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf)$/;

const [, , buildDirectory] = process.argv;
if (!buildDirectory) throw new Error('Usage: compressWebBuild.ts BUILD_DIRECTORY');

for (const relativePath of readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })) {
  if (!COMPRESSIBLE_FILE.test(relativePath)) continue;
  const filePath = path.join(buildDirectory, relativePath);
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content));
  writeFileSync(`${filePath}.gz`, gzipSync(content, { level: 9 }));
}
