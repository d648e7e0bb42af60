import { execSync } from 'node:child_process';

/** Builds once for all test files, so that none starts the bundle while another is writing it. */
export default function buildServer() {
  execSync('npm run --silent build -w server', { stdio: 'inherit' });
}
