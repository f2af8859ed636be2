/** Runs the client on axios and React Native's XMLHttpRequest, with only the native module replaced. */
import { FakeConnectivity } from '../../dev/fakes/FakeConnectivity';

const REQUEST_ID = 1;
const mockListeners = new Map<string, (values: unknown[]) => void>();
const mockNetworking = {
  addListener(name, listener) {
    mockListeners.set(name, listener);
    return { remove: () => mockListeners.delete(name) };
  },
  sendRequest: jest.fn((...values) => values[8](REQUEST_ID)),
  abortRequest: jest.fn(),
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));

// eslint-disable-next-line @react-native/no-deep-imports -- Jest does not install this global.
const nativeXhr = require('react-native/Libraries/Network/XMLHttpRequest');

// axios looks for XMLHttpRequest when it is loaded.
Object.assign(globalThis, {
  XMLHttpRequest: nativeXhr.default,
  AbortController: require('abort-controller/dist/abort-controller')
    .AbortController,
});
const { createApiClient, REQUEST_TIMEOUT_MS } = require('./createApiClient');

const api = createApiClient({
  baseUrl: 'https://api.example.com',
  connectivity: new FakeConnectivity(),
});

function emitNativeEvent(name: string, ...values: unknown[]) {
  mockListeners.get(name)?.([REQUEST_ID, ...values]);
}

/** `outcome` resolves with the response body or the error. */
async function startRequest(request: object = {}) {
  const outcome = api
    .sendRequest({ method: 'get', path: '/backup', ...request })
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('passes the URL, headers and body to the native module', async () => {
  await startRequest({
    method: 'put',
    query: { deviceName: 'A&B é' },
    headers: { 'If-None-Match': '*' },
    json: '{"songs":[]}',
  });

  const [method, , url, headers, body] =
    mockNetworking.sendRequest.mock.calls[0];
  expect({ method, url, headers, body }).toMatchObject({
    method: 'PUT',
    url: 'https://api.example.com/backup?deviceName=A%26B+%C3%A9',
    headers: { 'content-type': 'application/json', 'if-none-match': '*' },
    body: '{"songs":[]}',
  });
});

it('asks the native module for incremental updates of a download', async () => {
  await startRequest({ onProgress: jest.fn() });

  expect(mockNetworking.sendRequest.mock.calls[0][6]).toBe(true);
});

it('completes a download that outlasts the timeout while it makes progress', async () => {
  const onProgress = jest.fn();
  const { outcome } = await startRequest({ onProgress });

  emitNativeEvent('didReceiveNetworkResponse', 200, {}, null);
  for (const [index, text] of [...'[7]'].entries()) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    emitNativeEvent('didReceiveNetworkIncrementalData', text, index + 1, 3);
  }
  emitNativeEvent('didCompleteNetworkResponse', null, false);

  expect(await outcome).toEqual([7]);
  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
});

it('aborts an upload once its progress has stopped for the timeout', async () => {
  const onProgress = jest.fn();
  const { outcome } = await startRequest({
    method: 'put',
    json: '{}',
    onProgress,
  });

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  emitNativeEvent('didSendNetworkData', 1, 2);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(mockNetworking.abortRequest).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toMatchObject({ code: 'timeout' });
  expect(onProgress).toHaveBeenCalledWith(1);
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('limits the whole call without onProgress', async () => {
  const { outcome } = await startRequest();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  emitNativeEvent('didReceiveNetworkResponse', 200, {}, null);
  emitNativeEvent('didReceiveNetworkIncrementalData', '[', 1, 3);
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

it('aborts the native request when the signal is aborted', async () => {
  const controller = new AbortController();
  const { outcome } = await startRequest({ signal: controller.signal });

  controller.abort();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('rejects a response that is cut off after status 200', async () => {
  const { outcome } = await startRequest({ onProgress: jest.fn() });

  emitNativeEvent('didReceiveNetworkResponse', 200, {}, null);
  emitNativeEvent('didReceiveNetworkIncrementalData', '[', 1, 3);
  emitNativeEvent('didCompleteNetworkResponse', 'Connection reset', false);

  expect(await outcome).toMatchObject({ code: 'connection_failed' });
});
