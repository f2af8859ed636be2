import initSqlJs from 'sql.js';
import { createOnlineServices } from '../dev/fakes/createOnlineServices';
import { createSqlJsDatabase } from '../dev/fakes/createSqlJsDatabase';
import { FakeConnectivity } from '../dev/fakes/FakeConnectivity';
import { FakeKeyValueStore } from '../dev/fakes/FakeKeyValueStore';
import {
  FakePrintService,
  FakeShareService,
} from '../dev/fakes/FakeSystemSheet';
import { FakeWakeLock } from '../dev/fakes/FakeWakeLock';
import { FakeWebView } from '../dev/fakes/FakeWebView';
import { seedArchive, type ArchiveSeed } from '../dev/seedArchive';
import { FakeServer } from './FakeServer';

/** An in-memory database, empty or with the contents of `file`. */
export async function openTestDatabase(file?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return createSqlJsDatabase(new sqlJs.Database(file));
}

export async function createTestArchive(seed: ArchiveSeed = {}) {
  const database = await openTestDatabase();
  return { database, songs: await seedArchive(database, seed) };
}

export async function createTestServices(
  seed: ArchiveSeed = {},
  server = new FakeServer(),
) {
  const { database, songs } = await createTestArchive(seed);
  const connectivity = new FakeConnectivity();
  const services = {
    database,
    keyValueStore: new FakeKeyValueStore(),
    printService: new FakePrintService(),
    shareService: new FakeShareService(),
    wakeLock: new FakeWakeLock(),
    WebView: FakeWebView,
    iframeApiUrl: 'https://example.com/iframe_api',
    connectivity,
    ...createOnlineServices(
      connectivity,
      new FakeKeyValueStore(),
      server.adapter,
    ),
    deviceName: 'Test phone',
  };
  return { services, songs };
}
