import * as indexedDb from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { KeyValueStore, Services } from '../../src/services/Services';
import { createOnlineServices } from '../fakes/createOnlineServices';
import {
  createSqlJsDatabase,
  type SqlJsDatabase,
} from '../fakes/createSqlJsDatabase';
import type { FakeBilling } from '../fakes/FakeBilling';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakePrintService, FakeShareService } from '../fakes/FakeSystemSheet';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import { getIframeApiUrl } from './iframeApiSetting';
import { IframeWebView } from './IframeWebView';

const DATABASE_FILE_KEY = 'strumleaf.db';

export interface PreviewServices extends Services {
  database: SqlJsDatabase;
  connectivity: FakeConnectivity;
  printService: FakePrintService;
  shareService: FakeShareService;
  wakeLock: FakeWakeLock;
  billing: FakeBilling;
}

const localStorageStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export function saveDatabaseFile(database: SqlJsDatabase): Promise<void> {
  return indexedDb.set(DATABASE_FILE_KEY, database.exportFile());
}

async function openIndexedDbDatabase(): Promise<SqlJsDatabase> {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    indexedDb.get<Uint8Array>(DATABASE_FILE_KEY),
  ]);
  return createSqlJsDatabase(new sqlJs.Database(file), saveDatabaseFile);
}

function createBrowserConnectivity(): FakeConnectivity {
  const connectivity = new FakeConnectivity();
  window.addEventListener('online', () => connectivity.setIsOnline(true));
  window.addEventListener('offline', () => connectivity.setIsOnline(false));
  return connectivity;
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const connectivity = createBrowserConnectivity();
  return {
    database: await openIndexedDbDatabase(),
    keyValueStore: localStorageStore,
    printService: new FakePrintService(),
    shareService: new FakeShareService(),
    wakeLock: new FakeWakeLock(),
    WebView: IframeWebView,
    iframeApiUrl: getIframeApiUrl(),
    connectivity,
    ...createOnlineServices(connectivity, localStorageStore),
    deviceName: 'Browser preview',
  };
}
