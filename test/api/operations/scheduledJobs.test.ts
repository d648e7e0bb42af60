import { expect, test, vi } from 'vitest';
import { runInEachTenant } from '@/server/platform/context';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

test("a job's failure in a tenant is logged under the key that the log redacts", async () => {
  const tenant = await createTestTenant(server);
  const log = { error: vi.fn() };
  const error = new Error('Failing row contains (Ada Admin)');
  await runInEachTenant({ ...server.services, log }, [tenant], () => Promise.reject(error));
  expect(log.error).toHaveBeenCalledExactlyOnceWith({ tenantId: tenant.id, error }, expect.any(String));
});
