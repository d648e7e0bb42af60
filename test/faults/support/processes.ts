import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { waitUntil } from '@/dev/wait';

export const SERVER_COMMAND = [process.execPath, 'server/dist/main.js'];
export const CLI_COMMAND = [process.execPath, 'server/dist/cli.js'];

/** Runs the production build in a process group of its own, which is killed when the current test ends. */
async function startProcess([executable, ...commandArguments]: string[], environment) {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, ...environment };
  const child = spawn(executable, commandArguments, { env, detached: true });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => {
    hasExited = true;
    return { exitCode, output };
  });
  onTestFinished(async () => {
    if (!hasExited) process.kill(-child.pid, 'SIGKILL');
    await exit;
  });
  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    waitForExit: () => exit,
    /** Returns the first complete log line that contains `text`, parsed. */
    async waitForLogEntry(text: string) {
      const findLine = () =>
        output
          .split('\n')
          .slice(0, -1)
          .find((line) => line.includes(text));
      await waitUntil(`a log line with "${text}"`, () => hasExited || findLine());
      if (!findLine()) throw new Error(`The process exited without logging "${text}":\n${output}`);
      return JSON.parse(findLine());
    },
  };
}

export async function runProcess(command: string[], environment) {
  return (await startProcess(command, environment)).waitForExit();
}

export async function startServerProcess(environment, command = SERVER_COMMAND) {
  const serverProcess = await startProcess(command, { ...environment, LOG_LEVEL: 'info' });
  const { port, metricsPort } = await serverProcess.waitForLogEntry('server listening');
  return { ...serverProcess, apiUrl: `http://127.0.0.1:${port}/api`, metricsPort };
}
