import { CommanderError } from 'commander';
import { DatabaseError } from 'pg';
import { operatorCommands } from './commands';
import { runCommandLine } from './platform/command';
import { createServices } from './platform/services';
import { parseSettings } from './platform/settings';

const UNDEFINED_TABLE = '42P01';

function reportError(error: Error): void {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode;
    return;
  }
  console.error(`error: ${error.message}`);
  if (error.cause instanceof Error) console.error(`cause: ${error.cause.message}`);
  if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE) console.error('Run "migrate" first.');
  process.exitCode = 1;
}

runCommandLine(operatorCommands, process.argv.slice(2), {
  // The log shares standard output with the command's result.
  createServices: () => createServices({ ...parseSettings(process.env), LOG_LEVEL: 'silent' }),
  writeOut: (text) => process.stdout.write(text),
  writeErr: (text) => process.stderr.write(text),
}).catch(reportError);
