import { defineConfig } from 'vitest/config';
import serverConfig from '../../vitest.config.mjs';

export default defineConfig({
  ...serverConfig,
  test: { ...serverConfig.test, include: ['test/directory/**/*.test.ts'] },
});
