import type { AxiosAdapter } from 'axios';
import { createApiClient } from '../../src/api/createApiClient';
import type {
  Connectivity,
  KeyValueStore,
  Services,
} from '../../src/services/Services';
import { createFakeTokenStore } from './createFakeTokenStore';
import { FakeBilling } from './FakeBilling';

interface OnlineServices extends Pick<Services, 'api' | 'tokenStore'> {
  billing: FakeBilling;
}

/** The real API client, with stand-ins for the keychain and the store. */
export function createOnlineServices(
  connectivity: Connectivity,
  keyValueStore: KeyValueStore,
  adapter?: AxiosAdapter,
): OnlineServices {
  const tokenStore = createFakeTokenStore(keyValueStore);
  const api = createApiClient({
    baseUrl: '/api',
    connectivity,
    tokenStore,
    adapter,
  });
  return { api, tokenStore, billing: new FakeBilling(api) };
}
