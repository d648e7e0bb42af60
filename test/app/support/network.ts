import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { Route } from '@/domain/api/route';
import { API_URL } from '@/lib/apiUrl';
import { httpClient } from '@/lib/httpClient';
import { createFakeApi, matchRoute, type FakeRequest } from '@/test/support/fakeApi/createFakeApi';

/** The current test's fake API. */
export let fakeApi: ReturnType<typeof createFakeApi>;

let isConnected: boolean;
let requests: (FakeRequest & { timeout: number })[];
let responseFaults: { route: Route; applyFault: () => Promise<void> }[];

async function sendToFakeApi(config) {
  const request = {
    method: config.method.toUpperCase(),
    url: httpClient.getUri(config).slice(API_URL.length),
    authorization: config.headers.Authorization,
    body: config.data && JSON.parse(config.data),
    timeout: config.timeout,
  };
  requests.push(request);
  if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const fault = responseFaults.find(({ route }) => matchRoute(route, request));
  responseFaults = responseFaults.filter((candidate) => candidate !== fault);
  const { status, body } = await fakeApi.handleRequest(request);
  await fault?.applyFault();

  const response = { status, data: JSON.stringify(body), headers: {}, config };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
  return response;
}

function notifyNetInfoListener(listener) {
  if (isConnected) void jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityTest({ status: 200 });
  listener({ isConnected, isInternetReachable: isConnected });
}

export function resetNetwork() {
  fakeApi = createFakeApi();
  isConnected = true;
  requests = [];
  responseFaults = [];
  httpClient.defaults.adapter = sendToFakeApi;
  onlineManager.setOnline(true);
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    notifyNetInfoListener(listener);
    return () => {};
  });
}

/** Connects or disconnects the device, before or after the app is rendered. */
export async function setConnected(connected: boolean) {
  isConnected = connected;
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  if (listener) await act(async () => notifyNetInfoListener(listener));
}

export function listRequests(route: Route) {
  return requests.filter((request) => matchRoute(route, request));
}

/** The fake handles the route's next request, but the client times out. */
export function dropNextResponse(route: Route) {
  responseFaults.push({
    route,
    applyFault: () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
  });
}

/** Delays the route's next response until the returned function is called. */
export function delayNextResponse(route: Route): () => void {
  let releaseResponse;
  const delay = new Promise<void>((resolve) => (releaseResponse = resolve));
  responseFaults.push({ route, applyFault: () => delay });
  return releaseResponse;
}
