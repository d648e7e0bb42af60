import { describe, expect, test } from 'vitest';
import { waitUntil } from '@/dev/wait';
import { sendInvitationJob } from '@/server/features/accounts/codeMail';
import { createTenantWithAuth } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';
import { runCommand } from '@/test/support/operator';

const server = setUpServer();

async function createTenantWithWorker() {
  const tenant = await createTenantWithAuth(server);
  const worker = await tenant.createWorker('Emil');
  const sendInvitation = () => tenant.admin.send('POST', `/workers/${worker.id}/invitation`);
  const getAccount = () => tenant.admin.get(`/workers/${worker.id}/account`);
  return {
    ...tenant,
    worker,
    sendInvitation,
    getAccount,
    async inviteAndTakeCode() {
      await sendInvitation();
      return tenant.auth.takeMailedCode(worker.email);
    },
    waitForMailStatus: (status: string) =>
      waitUntil(`mail status ${status}`, async () => (await getAccount()).invitationMail.status === status),
  };
}

describe('invitation', () => {
  test('the mail holds the link in text and in HTML', async () => {
    const { code, worker, sendInvitation } = await createTenantWithWorker();
    await sendInvitation();
    const { text, html } = await server.mailbox.takeMail(worker.email, /invited to Example Ltd/);
    expect(text).toContain(`http://127.0.0.1/set-password?tenant=${code}&code=`);
    expect(html).toContain(`href="http://127.0.0.1/set-password?tenant=${code}&amp;code=`);
  });

  test('the status goes from notInvited through invited to active', async () => {
    const { auth, getAccount, inviteAndTakeCode } = await createTenantWithWorker();
    expect((await getAccount()).status).toBe('notInvited');
    const code = await inviteAndTakeCode();
    expect((await getAccount()).status).toBe('invited');
    await auth.setPassword(code);
    expect((await getAccount()).status).toBe('active');
  });

  test.each([
    [167, 'invited', 204],
    [168, 'invitationExpired', 422],
  ])('after %i hours the status is %s and the code gets %i', async (hours, accountStatus, replyStatus) => {
    const { auth, getAccount, inviteAndTakeCode } = await createTenantWithWorker();
    const code = await inviteAndTakeCode();
    server.clock.advanceTime({ hours });
    expect((await getAccount()).status).toBe(accountStatus);
    expect((await auth.setPassword(code)).status).toBe(replyStatus);
  });

  test('a retry of a mail that did arrive keeps the first link valid', async () => {
    const { auth, id, inviteAndTakeCode, waitForMailStatus, worker } = await createTenantWithWorker();
    const firstCode = await inviteAndTakeCode();
    await waitForMailStatus('sent');
    const { rows } = await server.services.pool.query(
      "UPDATE mail_messages SET status = 'retrying' WHERE tenant_id = $1 RETURNING id",
      [id],
    );
    await sendInvitationJob.run(server.services, { tenantId: id, messageId: rows[0].id }, 2);
    expect(await auth.takeMailedCode(worker.email)).not.toBe(firstCode);
    expect((await auth.setPassword(firstCode)).status).toBe(204);
  });

  test('a disabled worker cannot be invited', async () => {
    const { admin, worker, sendInvitation } = await createTenantWithWorker();
    await admin.patch(`/workers/${worker.id}`, { userEnabled: false });
    expect(await sendInvitation()).toMatchObject({ status: 422, body: { code: 'not_a_user' } });
  });

  test('the code of a worker who was disabled afterwards is refused', async () => {
    const { auth, admin, worker, inviteAndTakeCode } = await createTenantWithWorker();
    const code = await inviteAndTakeCode();
    await admin.patch(`/workers/${worker.id}`, { userEnabled: false });
    expect((await auth.setPassword(code)).status).toBe(422);
  });

  test('the sixth invitation in a row is a 429', async () => {
    const { sendInvitation } = await createTenantWithWorker();
    await Promise.all(Array.from({ length: 5 }, sendInvitation));
    expect((await sendInvitation()).status).toBe(429);
  });
});

describe('undelivered mail', () => {
  async function createRejectedInvitation() {
    const tenant = await createTenantWithWorker();
    server.mailbox.rejectedRecipients.add(tenant.worker.email);
    await tenant.sendInvitation();
    await tenant.waitForMailStatus('retrying');
    return tenant;
  }

  test("admins see it with the mail server's reason", async () => {
    const { admin } = await createRejectedInvitation();
    expect((await admin.get('/mail/undelivered')).items).toMatchObject([
      {
        workerName: 'Emil Example',
        kind: 'invitation',
        lastError: expect.stringContaining('Mailbox unavailable'),
      },
    ]);
  });

  test('a reason that quotes the link does not give admins the code', async () => {
    const { admin } = await createRejectedInvitation();
    const [{ lastError }] = await admin.listAll('/mail/undelivered');
    expect(lastError).toContain('&code=[redacted])');
  });

  test('the list is newest first, across pages', async () => {
    const { auth, admin, worker } = await createRejectedInvitation();
    await auth.requestReset(worker.email);
    await waitUntil('two failures', async () => (await admin.get('/mail/undelivered')).items.length === 2);
    expect(await admin.listAll('/mail/undelivered', 1)).toMatchObject([
      { kind: 'passwordReset' },
      { kind: 'invitation' },
    ]);
  });

  test('it stays queued while the tenant is suspended', async () => {
    const { admin, code, id } = await createRejectedInvitation();
    const [message] = (await admin.get('/mail/undelivered')).items;
    await runCommand(server, 'tenant suspend', { code });
    const attempt = sendInvitationJob.run(server.services, { tenantId: id, messageId: message.id }, 2);
    await expect(attempt).rejects.toThrow('is suspended');
  });

  test('a resend replaces the undelivered invitation', async () => {
    const { admin, worker, inviteAndTakeCode } = await createRejectedInvitation();
    server.mailbox.rejectedRecipients.delete(worker.email);
    await inviteAndTakeCode();
    expect((await admin.get('/mail/undelivered')).items).toEqual([]);
  });
});

describe('bulk invitation', () => {
  test('the preview leaves out workers who are invited, signed in, disabled or exited', async () => {
    const { admin, createUser, createWorker, sendInvitation } = await createTenantWithWorker();
    await sendInvitation();
    await createUser('Uma');
    await createWorker('Dan', { userEnabled: false });
    await createWorker('Lea', { exitDate: '2026-01-01' });
    await createWorker('Nia');
    expect(await admin.get('/invitations/preview')).toEqual({ workerCount: 1 });
  });

  test('each uninvited worker gets a working code', async () => {
    const { auth, admin, createWorker, worker } = await createTenantWithWorker();
    const colleague = await createWorker('Nia');
    expect(await admin.post('/invitations')).toEqual({ workerCount: 2 });
    for (const { email } of [worker, colleague]) {
      expect((await auth.setPassword(await auth.takeMailedCode(email))).status).toBe(204);
    }
  });

  test('two simultaneous requests invite nobody twice', async () => {
    const { admin } = await createTenantWithWorker();
    const results = await Promise.all([admin.post('/invitations'), admin.post('/invitations')]);
    expect(results.map(({ workerCount }) => workerCount).sort()).toEqual([0, 1]);
  });

  test('a reset mail is sent before queued bulk invitations', async () => {
    const { auth, admin, id } = await createTenantWithAuth(server);
    const { pool } = server.services;
    await pool.query(
      `INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, path, location,
                            hire_date, user_enabled, role)
       SELECT $1, gen_random_uuid(), 'Worker', number, number || '@bulk.example', 'Analyst', 1,
              generate_path_segment(), '', '2020-01-06', true, 'employee'
       FROM generate_series(1, 500) AS number`,
      [id],
    );
    await admin.post('/invitations');
    await auth.requestReset(admin.email);
    await auth.takeMailedCode(admin.email);
    expect(server.mailbox.messages.filter(({ to }) => to.endsWith('@bulk.example')).length).toBeLessThan(400);
  });
});
