import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import mapValues from 'lodash/mapValues';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../apiClient';
import { setUpServer, TODAY } from '../apiFixture';
import { createTestTeam } from '../tenant';
import { createFakeApi } from './createFakeApi';
import { createSession } from './handlers/sessions';

/** Serves a new fake over HTTP, and returns its team in the shape that `createTestTeam` returns. */
async function startFakeTeam() {
  const { data, handleRequest } = createFakeApi(() => new Date(`${TODAY}T09:00:00Z`));
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = JSON.parse((await text(request)) || '{}');
    const reply = await handleRequest({ method, url, authorization: headers.authorization, body });
    response.writeHead(reply.status, { connection: 'close' }).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const users = mapValues(data.team, (worker) => {
    const { accessToken } = createSession(data, worker);
    return { id: worker.id, email: worker.email, ...createApiClient(apiUrl, () => accessToken) };
  });
  return { ...users, code: data.tenant.code, anonymous: createApiClient(apiUrl) };
}

type ContractTeam = Awaited<ReturnType<typeof startFakeTeam>>;

/** A name, the expected status, and the calls that lead to it. */
type ContractCase = [string, number, (team: ContractTeam) => Promise<{ status: number }>];

/** Runs each case on a new team of the real server and on a new fake. */
export function testFakeApiContract(cases: ContractCase[]) {
  const server = setUpServer();
  test.each(cases)('%s is a %i on the server and the fake', async (_name, expectedStatus, sendRequests) => {
    const serverReply = await sendRequests({
      ...(await createTestTeam(server)),
      anonymous: server.anonymous,
    });
    const fakeReply = await sendRequests(await startFakeTeam());
    expect({ server: serverReply.status, fake: fakeReply.status }).toEqual({
      server: expectedStatus,
      fake: expectedStatus,
    });
  });
}
