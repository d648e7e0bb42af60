import { expect, test } from 'vitest';
import { capRetryDelays, recordHeartbeat, releaseAbandonedJobs } from '@/server/platform/jobMaintenance';
import { createDeployment, startStalledMailServer } from './support/deployment';
import { startTcpProxy } from './support/tcpProxy';

const INVITATION_JOB = "SELECT * FROM graphile_worker.jobs WHERE task_identifier = 'send_invitation'";

/** Fails an invitation's seventh attempt, after which the queue's own backoff is 18 minutes. */
async function failInvitationRepeatedly() {
  const deployment = await createDeployment();
  const proxy = await startTcpProxy(deployment.mailbox.smtpUrl);
  proxy.dropConnections();
  const tenant = await deployment.createTenant(await deployment.startServer({ SMTP_URL: proxy.url }));
  await deployment.pool.query('ALTER TABLE graphile_worker._private_jobs ALTER attempts SET DEFAULT 6');
  const worker = await tenant.createWorker('Emil', { invite: true });
  const job = await deployment.waitForRow(`${INVITATION_JOB} AND last_error IS NOT NULL`);
  return { deployment, proxy, worker, job };
}

test('mail arrives a minute after its last failure when the SMTP server is back', async () => {
  const { deployment, proxy, worker } = await failInvitationRepeatedly();
  proxy.resumeForwarding();
  await deployment.advanceQueueTime(60);
  expect((await deployment.mailbox.takeMail(worker.email)).text).toContain('/set-password');
});

test('a retry is not brought forward within a minute of the failure', async () => {
  const { deployment, job } = await failInvitationRepeatedly();
  await capRetryDelays(deployment.pool);
  expect(await deployment.waitForRow(INVITATION_JOB)).toEqual(job);
});

test('requests succeed while the SMTP server stalls, and each mail is then sent once', async () => {
  const deployment = await createDeployment();
  const mailServer = await startStalledMailServer();
  const tenant = await deployment.createTenant(
    await deployment.startServer({ SMTP_URL: mailServer.smtpUrl }),
  );
  const expectedRecipients = [];
  // More messages than the server has job slots or database connections.
  for (let index = 0; index < 20; index++) {
    expectedRecipients.push((await tenant.createWorker(`Worker${index}`, { invite: true })).email);
  }

  mailServer.confirmMessages();

  await deployment.waitForRow("SELECT FROM mail_messages HAVING every(status = 'sent')");
  expect(mailServer.recipients.sort()).toEqual(expectedRecipients.sort());
});

test('a slow job stays locked while its server has a heartbeat', async () => {
  const deployment = await createDeployment();
  await deployment.pool.query(`
    SELECT graphile_worker.add_job('send_invitation');
    UPDATE graphile_worker._private_jobs SET locked_by = 'live-runner', locked_at = now() - interval '1 hour'`);
  await recordHeartbeat(deployment.pool, 'live-runner');
  await releaseAbandonedJobs(deployment.pool);
  expect((await deployment.waitForRow(INVITATION_JOB)).locked_by).toBe('live-runner');
});
