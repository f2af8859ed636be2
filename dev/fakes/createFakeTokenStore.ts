import type { KeyValueStore, TokenStore } from '../../src/services/Services';

const TOKEN_KEY = 'token';

export function createFakeTokenStore(store: KeyValueStore): TokenStore {
  return {
    getToken: () => store.getItem(TOKEN_KEY),
    setToken: token => store.setItem(TOKEN_KEY, token),
    clearToken: () => store.removeItem(TOKEN_KEY),
  };
}
