import pick from 'lodash/pick';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import type { Settings } from './settings';

// One write per line would take a tenth of a request's CPU time.
const BUFFER_BYTES = 8192;
const FLUSH_INTERVAL_MS = 100;

const STACK_FRAME = /^\s+at /;

/** Leaves out the message and the details, in which databases, parsers and mail servers quote their input. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...pick(error, 'code', 'table', 'column', 'constraint', 'routine'),
    stack: stackLines.filter((line) => STACK_FRAME.test(line)).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines to standard output. Pass errors under the key `error`, so that they are redacted. */
export function createLog({ LOG_LEVEL }: Settings): Logger {
  return pino(
    {
      level: LOG_LEVEL,
      base: undefined,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { error: serializeError },
    },
    destination({ sync: false, minLength: BUFFER_BYTES, periodicFlush: FLUSH_INTERVAL_MS }),
  );
}
