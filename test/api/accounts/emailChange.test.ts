import { describe, expect, test } from 'vitest';
import { createTenantWithAuth, NEW_PASSWORD } from '@/test/support/accounts';
import { setUpServer } from '@/test/support/apiFixture';

const server = setUpServer();

describe('the address of a worker who has signed in', () => {
  async function changeUserEmail() {
    const tenant = await createTenantWithAuth(server);
    const user = await tenant.createUser('Emil');
    const newEmail = tenant.buildEmail('Changed');
    await tenant.admin.patch(`/workers/${user.id}`, { email: newEmail });
    return { ...tenant, user, previousEmail: user.email, newEmail };
  }

  test('the previous address is told', async () => {
    const { previousEmail, newEmail } = await changeUserEmail();
    expect((await server.mailbox.takeMail(previousEmail)).text).toContain(
      `from ${previousEmail} to ${newEmail}`,
    );
  });

  test('a reset code still goes to the previous address', async () => {
    const { auth, previousEmail, newEmail } = await changeUserEmail();
    await auth.requestReset(newEmail);
    await auth.takeMailedCode(previousEmail);
    expect(server.mailbox.messages.filter(({ to }) => to === newEmail)).toEqual([]);
  });

  test('an invitation still goes to the previous address', async () => {
    const { auth, admin, user, previousEmail, newEmail } = await changeUserEmail();
    await admin.post(`/workers/${user.id}/invitation`);
    await auth.takeMailedCode(previousEmail);
    expect(server.mailbox.messages.filter(({ to }) => to === newEmail)).toEqual([]);
  });

  test('signing in with the new address invalidates the codes that went to the previous one', async () => {
    const { auth, admin, user, previousEmail, newEmail } = await changeUserEmail();
    await admin.post(`/workers/${user.id}/invitation`);
    const code = await auth.takeMailedCode(previousEmail);
    await auth.signIn(newEmail);
    expect((await auth.setPassword(code)).status).toBe(422);
  });

  test('codes go to the new address once the worker has signed in with it', async () => {
    const { auth, newEmail } = await changeUserEmail();
    await auth.signIn(newEmail);
    await auth.requestReset(newEmail);
    expect((await auth.setPassword(await auth.takeMailedCode(newEmail))).status).toBe(204);
  });
});

describe('a mistyped address that was invited', () => {
  async function inviteMistypedAddress() {
    const tenant = await createTenantWithAuth(server);
    const worker = await tenant.createWorker('Emil', { email: tenant.buildEmail('Mistyped') });
    await tenant.admin.post(`/workers/${worker.id}/invitation`);
    const correctEmail = tenant.buildEmail('Emil');
    return {
      ...tenant,
      worker,
      correctEmail,
      mailedCode: await tenant.auth.takeMailedCode(worker.email),
      correctAddress: () => tenant.admin.patch(`/workers/${worker.id}`, { email: correctEmail }),
    };
  }

  test('correcting it invalidates the mailed code', async () => {
    const { auth, mailedCode, correctAddress } = await inviteMistypedAddress();
    await correctAddress();
    expect((await auth.setPassword(mailedCode)).status).toBe(422);
  });

  test('correcting it invalidates a password that its owner has set', async () => {
    const { auth, mailedCode, correctAddress, correctEmail } = await inviteMistypedAddress();
    await auth.setPassword(mailedCode);
    await correctAddress();
    expect((await auth.signIn(correctEmail, { password: NEW_PASSWORD })).status).toBe(401);
  });

  test('correcting it marks the worker as not invited', async () => {
    const { admin, worker, correctAddress, correctEmail } = await inviteMistypedAddress();
    await correctAddress();
    expect(await admin.get(`/workers/${worker.id}/account`)).toMatchObject({
      status: 'notInvited',
      invitationMail: null,
      securityEmail: correctEmail,
    });
  });
});
