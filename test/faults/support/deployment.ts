import { inject, onTestFinished } from 'vitest';
import { startMailCatcher } from '@/dev/mailCatcher';
import { waitUntil } from '@/dev/wait';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { createDatabase } from '@/test/support/database';
import { startMailbox } from '@/test/support/mailbox';
import { buildEnvironment } from '@/test/support/server';
import { createTestTenant } from '@/test/support/tenant';
import { startServerProcess } from './processes';

/** A database and a mailbox for the current test. Only the servers that the test starts run jobs. */
export async function createDeployment() {
  const database = await createDatabase(inject('templateDatabaseName'));
  const mailbox = await startMailbox();
  const environment = buildEnvironment(database.url, mailbox.smtpUrl);
  const services = createServices(parseSettings(environment));
  const { pool } = services;
  onTestFinished(async () => {
    await Promise.all([pool.end(), mailbox.stop()]);
    await database.drop();
  });

  const waitForRow = (query: string) => waitUntil(query, async () => (await pool.query(query)).rows[0]);

  return {
    databaseUrl: database.url,
    mailbox,
    pool,
    waitForRow,
    startServer: (overrides = {}, command?: string[]) =>
      startServerProcess({ ...environment, ...overrides }, command),
    createTenant: ({ apiUrl }) => createTestTenant({ services, apiUrl }),
    /** The queue runs on the database's clock, so its timestamps move back instead. */
    async advanceQueueTime(seconds: number) {
      const offset = `interval '${seconds} seconds'`;
      await pool.query(`
        UPDATE job_runners SET heartbeat_at = heartbeat_at - ${offset};
        UPDATE graphile_worker._private_jobs
        SET locked_at = locked_at - ${offset}, run_at = run_at - ${offset}, created_at = created_at - ${offset}`);
    },
    /** Holds every write to `tableName` in flight until `releaseLock`. */
    async lockTable(tableName: string) {
      const client = await pool.connect();
      onTestFinished(() => client.release(true));
      await client.query(`BEGIN; LOCK ${tableName} IN SHARE MODE`);
      return {
        waitForBlockedWrite: () =>
          waitForRow(
            `SELECT pid FROM pg_stat_activity WHERE ${client.processID} = ANY(pg_blocking_pids(pid))`,
          ),
        releaseLock: () => client.query('COMMIT'),
      };
    },
  };
}

/** An SMTP server that receives messages but confirms none before `confirmMessages`. */
export async function startStalledMailServer() {
  const recipients: string[] = [];
  let confirmMessages;
  const confirmation = new Promise<void>((resolve) => (confirmMessages = resolve));
  const { smtpUrl, stop } = await startMailCatcher(({ to }) => {
    recipients.push(to);
    return confirmation;
  });
  onTestFinished(stop);
  return {
    smtpUrl,
    recipients,
    confirmMessages,
    waitForMessage: () => waitUntil('a message in flight', () => recipients.length > 0),
  };
}
