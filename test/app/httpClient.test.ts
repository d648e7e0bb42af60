import { waitFor } from '@testing-library/react-native';
import { inboxRoutes } from '@/domain/api/inbox';
import { sessionRoutes } from '@/domain/api/sessions';
import { callRoute } from '@/lib/httpClient';
import { getTokens } from '@/lib/tokens';
import { workerRoutes } from '@/domain/api/workers';
import { RateLimitError, UnauthenticatedError, UnavailableError } from '@/server/platform/errors';
import { signOut, useSessionStore } from '@/store/session';
import { delayNextResponse, dropNextResponse, fakeApi, listRequests } from './support/network';
import { secureItems } from './support/secureStoreMock';
import { expireAccessTokens, signInAs } from './support/session';

const { getSignedInWorker: readRoute, signOut: writeRoute, refreshTokens: refreshRoute } = sessionRoutes;

const sendRead = () => callRoute(readRoute, {});
const isSignedIn = () => useSessionStore.getState().worker !== null;
// Signing in has already read the route once.
const countReads = () => listRequests(readRoute).length - 1;

beforeEach(() => signInAs('employee'));

test('a request carries the bearer token and a 15 s timeout', async () => {
  await sendRead();
  expect(listRequests(readRoute).at(-1)).toMatchObject({
    authorization: `Bearer ${getTokens().accessToken}`,
    timeout: 15_000,
  });
});

test('a read succeeds after one timeout', async () => {
  dropNextResponse(readRoute);
  expect(await sendRead()).toMatchObject({ firstName: 'Emil' });
});

test('a read fails after two timeouts', async () => {
  dropNextResponse(readRoute);
  dropNextResponse(readRoute);
  await expect(sendRead()).rejects.toMatchObject({ status: null, code: 'timeout' });
  expect(countReads()).toBe(2);
});

test('a refused read is not retried', async () => {
  const params = { id: fakeApi.data.team.manager.id };
  await expect(callRoute(workerRoutes.getWorker, { params })).rejects.toMatchObject({ status: 403 });
  expect(listRequests(workerRoutes.getWorker)).toHaveLength(1);
});

test('a write is not retried after a timeout', async () => {
  dropNextResponse(writeRoute);
  await expect(callRoute(writeRoute, {})).rejects.toMatchObject({ code: 'timeout' });
  expect(listRequests(writeRoute)).toHaveLength(1);
});

test("a 422 carries the server's code and field messages", async () => {
  const body = { tenantCode: 'example', email: 'emil@example.example', password: '' };
  await expect(callRoute(sessionRoutes.signIn, { body })).rejects.toMatchObject({
    status: 422,
    code: 'invalid_input',
    fields: { password: 'Enter your password' },
  });
});

test('concurrent 401s share one refresh', async () => {
  expireAccessTokens();
  await Promise.all([sendRead(), sendRead(), sendRead()]);
  expect(listRequests(refreshRoute)).toHaveLength(1);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  expireAccessTokens();
  const releaseResponse = delayNextResponse(readRoute);
  const slowRead = sendRead();
  await sendRead();
  releaseResponse();
  await slowRead;
  expect(listRequests(refreshRoute)).toHaveLength(1);
});

test('a write is repeated with the same body after a refresh', async () => {
  const body = { category: 'alert' } as const;
  expireAccessTokens();
  await callRoute(inboxRoutes.markInboxRead, { body });
  expect(listRequests(inboxRoutes.markInboxRead).map((request) => request.body)).toEqual([body, body]);
});

test('a second 401 starts no second refresh', async () => {
  fakeApi.setHandler(readRoute, () => Promise.reject(new UnauthenticatedError()));
  await expect(sendRead()).rejects.toMatchObject({ status: 401 });
  expect(listRequests(refreshRoute)).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  fakeApi.data.sessions = [];
  await expect(sendRead()).rejects.toMatchObject({ status: 401 });
  expect(isSignedIn()).toBe(false);
});

test('a refresh that times out keeps the session', async () => {
  expireAccessTokens();
  dropNextResponse(refreshRoute);
  await expect(callRoute(writeRoute, {})).rejects.toMatchObject({ code: 'timeout' });
  expect(isSignedIn()).toBe(true);
});

test.each([new RateLimitError(1), new UnavailableError('Try again.')])(
  'a refresh that gets a $status keeps the session',
  async (error) => {
    expireAccessTokens();
    fakeApi.setHandler(refreshRoute, () => Promise.reject(error));
    await expect(sendRead()).rejects.toMatchObject({ status: error.status });
    expect(isSignedIn()).toBe(true);
  },
);

test("a response that arrives in the next user's session is dropped", async () => {
  const releaseResponse = delayNextResponse(readRoute);
  const slowRead = sendRead();
  await signOut();
  await signInAs('manager');
  releaseResponse();
  await expect(slowRead).rejects.toMatchObject({ code: 'signed_out' });
});

test('a refresh that completes after sign-out stores no tokens', async () => {
  expireAccessTokens();
  const releaseResponse = delayNextResponse(refreshRoute);
  const read = sendRead();
  await waitFor(() => expect(listRequests(refreshRoute)).toHaveLength(1));
  await signOut();
  releaseResponse();
  await expect(read).rejects.toMatchObject({ code: 'signed_out' });
  expect(secureItems.size).toBe(0);
});
