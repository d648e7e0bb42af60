import camelCase from 'lodash/camelCase';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import {
  escapeLiteral,
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type PoolConfig,
  type QueryArrayResult,
} from 'pg';
import type { Logger } from 'pino';
import sql, { type Sql } from 'sql-template-tag';
import { MINUTE_MS } from './durations';
import { UnavailableError } from './errors';
import { buildPlanModeStatements, type PlanMode } from './planner';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection has to plan each statement again.
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

const SESSION_SETTINGS = {
  DateStyle: 'ISO',
  // JIT compilation takes longer than the analytics queries that would trigger it.
  jit: 'off',
  // PostgreSQL releases the locks of a host that vanished after 40 s instead of two hours.
  tcp_keepalives_idle: '20',
  tcp_keepalives_interval: '5',
  tcp_keepalives_count: '4',
};

interface PoolOverrides extends PoolConfig {
  sessionSettings?: Record<string, string>;
}

const DATABASE_UNAVAILABLE_MESSAGE = 'Orrery cannot reach its database. Try again in a moment.';

function createTypeParsers(): TypeOverrides {
  const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  return parsers;
}

export function createPool(
  connectionString: string,
  log: Logger,
  { sessionSettings, ...overrides }: PoolOverrides = {},
): Pool {
  const pool = new Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Queries that are started together share one round trip.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    options: Object.entries({ ...SESSION_SETTINGS, ...sessionSettings })
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
    types: createTypeParsers(),
    ...overrides,
  });
  // A lost connection emits 'error' on the pool when idle and on the client when checked out.
  const logConnectionError = (error: Error): void => log.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

let statementCount = 0;
const getStatementName = memoize((_text: string) => `statement_${statementCount++}`);
const toPropertyName = memoize(camelCase);

function mapRows<Row>({ fields, rows }: QueryArrayResult<unknown[]>): Row[] {
  const names = fields.map((field) => toPropertyName(field.name));
  // An object that grows past a few computed keys becomes a hash table, which is slow to read. A copy does not.
  const emptyRow: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    names.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  });
}

/**
 * An open transaction. Columns come back in camelCase, dates as `YYYY-MM-DD` and timestamps as ISO
 * strings. Each distinct statement text is prepared once per connection, so pass a list as one array
 * value (`= ANY(...)`, `unnest(...)`) instead of expanding it into the text.
 */
export class Transaction {
  private hasEnded = false;
  /** Every later statement fails too, but reports only that the transaction is aborted. */
  private firstError: unknown;
  private lastEnqueued: Promise<unknown> | undefined;

  constructor(private readonly client: PoolClient) {}

  async queryRows<Row>(statement: Sql, planMode?: PlanMode): Promise<Row[]> {
    if (!planMode) return mapRows<Row>(await this.send(statement));
    const { enter, leave } = buildPlanModeStatements(planMode);
    const [, result] = await Promise.all([this.send(enter), this.send(statement), this.send(leave)]);
    return mapRows<Row>(result);
  }

  async queryOptionalRow<Row>(statement: Sql): Promise<Row | undefined> {
    return (await this.queryRows<Row>(statement))[0];
  }

  async queryRow<Row>(statement: Sql, planMode?: PlanMode): Promise<Row> {
    const [row] = await this.queryRows<Row>(statement, planMode);
    if (row === undefined) throw new Error(`Expected one row, got none: ${statement.text}`);
    return row;
  }

  /** Returns the number of affected rows. */
  async execute(statement: Sql): Promise<number> {
    return (await this.send(statement)).rowCount ?? 0;
  }

  /** Saves the round trip of `execute`. Later statements still run after it, and they or the commit get its error. */
  enqueue(statement: Sql): void {
    this.lastEnqueued = this.send(statement);
    this.lastEnqueued.catch(noop);
  }

  /**
   * Also refuses further queries. When one branch of a `Promise.all` rejects, the others keep running, and
   * their queries would reach the connection after the rollback: without row security, or in another request.
   */
  async end(command: 'COMMIT' | 'ROLLBACK'): Promise<void> {
    this.hasEnded = true;
    // A COMMIT that is sent behind a blocked statement would still run after the connection is lost.
    if (command === 'COMMIT') await this.lastEnqueued;
    await this.client.query(command);
  }

  private send({ text, values }: Sql): Promise<QueryArrayResult<unknown[]>> {
    if (this.hasEnded) throw new Error(`Query started after the transaction has ended: ${text}`);
    return this.client
      .query({ name: getStatementName(text), text, values, rowMode: 'array' })
      .catch((error: unknown) => {
        this.firstError ??= error;
        throw this.firstError;
      });
  }
}

/** The right side of `id = ...` for a list. */
export function matchAnyId(ids: string[] | Sql): Sql {
  return sql`ANY(${ids}::uuid[])`;
}

interface TransactionOptions {
  /** Null runs as the database owner, across tenants and without row security. */
  tenantId: string | null;
  readOnly?: boolean;
  statementTimeoutMs?: number;
}

function buildBeginStatement({ tenantId, readOnly, statementTimeoutMs }: TransactionOptions): string {
  // Reads see one snapshot. Writes need READ COMMITTED to see what committed while they waited for a lock.
  const statements = [`BEGIN ISOLATION LEVEL ${readOnly ? 'REPEATABLE READ READ ONLY' : 'READ COMMITTED'}`];
  if (tenantId !== null) {
    statements.push(
      'SET LOCAL ROLE orrery_request',
      `SET LOCAL orrery.tenant_id = ${escapeLiteral(tenantId)}`,
    );
  }
  if (statementTimeoutMs) statements.push(`SET LOCAL statement_timeout = ${statementTimeoutMs}`);
  return statements.join('; ');
}

export async function runInTransaction<Result>(
  pool: Pool,
  options: TransactionOptions,
  work: (db: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw Object.assign(new UnavailableError(DATABASE_UNAVAILABLE_MESSAGE), { cause });
  });
  const db = new Transaction(client);
  const endAndRelease = async (command: 'COMMIT' | 'ROLLBACK'): Promise<{ isConnectionLost: boolean }> => {
    const isConnectionLost = await db.end(command).then(
      () => false,
      () => true,
    );
    client.release(isConnectionLost);
    return { isConnectionLost };
  };
  try {
    // BEGIN waits for no lock, so a timeout means that the pooled connection died without a reset.
    const beginQuery = { text: buildBeginStatement(options), query_timeout: CONNECTION_TIMEOUT_MS };
    const [, result] = await Promise.all([client.query(beginQuery), work(db)]);
    if (options.readOnly) {
      // The result of a read does not depend on its commit, so the reply is sent first.
      setImmediate(() => endAndRelease('COMMIT'));
    } else {
      await db.end('COMMIT');
      client.release();
    }
    return result;
  } catch (error) {
    const { isConnectionLost } = await endAndRelease('ROLLBACK');
    throw isConnectionLost ? new UnavailableError(DATABASE_UNAVAILABLE_MESSAGE) : error;
  }
}
