// Installs crypto.getRandomValues, which the uuid package needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { WebView } from 'react-native-webview';
import { createApiClient } from '../api/createApiClient';
import { createServerBilling } from '../api/serverBilling';
import type { Services } from '../services/Services';
import { YOUTUBE_IFRAME_API_URL } from '../services/WebView';
import { getDeviceName } from './getDeviceName';
import { keychainTokenStore } from './keychainTokenStore';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { createSqliteDatabase } from './sqliteDatabase';
import { systemPrintService } from './systemPrintService';
import { systemShareService } from './systemShareService';

export function createNativeServices(apiUrl: string | null): Services {
  const connectivity = createNetInfoConnectivity();
  const tokenStore = keychainTokenStore;
  const api = createApiClient({ baseUrl: apiUrl, connectivity, tokenStore });
  return {
    database: createSqliteDatabase(),
    keyValueStore: createAsyncStorage('strumleaf'),
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
    printService: systemPrintService,
    shareService: systemShareService,
    WebView,
    iframeApiUrl: YOUTUBE_IFRAME_API_URL,
    connectivity,
    api,
    billing: createServerBilling(api),
    tokenStore,
    deviceName: getDeviceName(),
  };
}
