import { FakeConnectivity } from '../../dev/fakes/FakeConnectivity';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { createFakeTokenStore } from '../../dev/fakes/createFakeTokenStore';
import { FakeServer, refuse } from '../../test/FakeServer';
import { getEntitlement, signIn } from './accountApi';
import { createApiClient } from './createApiClient';
import { createServerBilling } from './serverBilling';

const credentials = { email: 'ada@example.com', password: 'password' };

async function createSignedInClient(baseUrl: string | null = '/api') {
  const server = new FakeServer();
  const connectivity = new FakeConnectivity();
  const tokenStore = createFakeTokenStore(new FakeKeyValueStore());
  const user = server.addUser(
    credentials.email,
    credentials.password,
    '2999-01-01T00:00:00Z',
  );
  await tokenStore.setToken(server.createSession(user).token);
  const api = createApiClient({
    baseUrl,
    connectivity,
    tokenStore,
    adapter: server.adapter,
  });
  const onInvalidToken = jest.fn();
  api.subscribeToInvalidToken(onInvalidToken);
  return { api, server, connectivity, tokenStore, onInvalidToken };
}

it('sends nothing without a base URL', async () => {
  const { api, server } = await createSignedInClient(null);

  await expect(signIn(api, credentials)).rejects.toMatchObject({
    code: 'not_configured',
  });
  expect(server.requestedRoutes).toEqual([]);
});

it('sends nothing while offline', async () => {
  const { api, server, connectivity } = await createSignedInClient();
  connectivity.setIsOnline(false);

  await expect(getEntitlement(api)).rejects.toMatchObject({ code: 'offline' });
  expect(server.requestedRoutes).toEqual([]);
});

it.each([
  [
    { status: 200, data: '<html>Wi-Fi sign-in</html>' },
    { code: 'invalid_response' },
  ],
  [
    { status: 200, data: { backupActive: 'yes' } },
    { code: 'invalid_response' },
  ],
  [{ status: 502, data: '<html>Bad Gateway</html>' }, { code: 'internal' }],
  [refuse(503, 'database_unavailable'), { code: 'database_unavailable' }],
  [
    { status: 429, headers: { 'retry-after': '30' } },
    { code: 'rate_limited', retryAfterSeconds: 30 },
  ],
])('rejects the response %j with %j', async (response, error) => {
  const { api, server } = await createSignedInClient();
  server.overrides.set('get /entitlement', () => response);

  await expect(getEntitlement(api)).rejects.toMatchObject(error);
});

it('clears and reports a refused token', async () => {
  const { api, server, tokenStore, onInvalidToken } =
    await createSignedInClient();
  server.usersByToken.clear();

  await expect(getEntitlement(api)).rejects.toMatchObject({
    code: 'invalid_token',
  });

  expect(onInvalidToken).toHaveBeenCalledTimes(1);
  expect(await tokenStore.getToken()).toBeNull();
});

it('reports a token that is missing from the keystore', async () => {
  const { api, tokenStore, onInvalidToken } = await createSignedInClient();
  await tokenStore.clearToken();

  await expect(getEntitlement(api)).rejects.toMatchObject({
    code: 'invalid_token',
  });

  expect(onInvalidToken).toHaveBeenCalledTimes(1);
});

it('keeps a newer token when an earlier one is refused', async () => {
  const { api, server, tokenStore, onInvalidToken } =
    await createSignedInClient();
  server.overrides.set('get /entitlement', async () => {
    await tokenStore.setToken('newer');
    return refuse(401, 'invalid_token');
  });

  await expect(getEntitlement(api)).rejects.toMatchObject({
    code: 'invalid_token',
  });

  expect(onInvalidToken).not.toHaveBeenCalled();
  expect(await tokenStore.getToken()).toBe('newer');
});

describe('createServerBilling', () => {
  it('restores the entitlement that the server has', async () => {
    const { api } = await createSignedInClient();

    expect(await createServerBilling(api).restorePurchases()).toEqual({
      backupActive: true,
      expiresAt: '2999-01-01T00:00:00Z',
    });
  });

  it('rejects with kind offline without a connection', async () => {
    const { api, connectivity } = await createSignedInClient();
    connectivity.setIsOnline(false);

    await expect(
      createServerBilling(api).getEntitlement(),
    ).rejects.toMatchObject({ kind: 'offline' });
  });
});
