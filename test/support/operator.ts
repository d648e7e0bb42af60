import kebabCase from 'lodash/kebabCase';
import { operatorCommands } from '@/server/commands';
import { runCommandLine } from '@/server/platform/command';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import type { TestServer } from './server';

/** Runs an operator command with `--json` on the server's database and clock, and returns the parsed output. */
export async function runCommand(
  server: TestServer,
  command: string,
  options = {},
  environmentOverrides = {},
) {
  const flags = Object.entries(options).flatMap(([key, value]) => [`--${kebabCase(key)}`, String(value)]);
  const settings = parseSettings({ ...server.environment, ...environmentOverrides });
  let output = '';
  await runCommandLine(operatorCommands, [...command.split(' '), ...flags, '--json'], {
    createServices: () => createServices(settings, server.clock.getTime),
    writeOut: (text) => (output += text),
    writeErr: () => {},
  });
  return JSON.parse(output);
}
