// Installs crypto.getRandomValues, which the uuid package needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { WebView } from 'react-native-webview';
import type { Services } from '../services/Services';
import { YOUTUBE_IFRAME_API_URL } from '../services/WebView';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { createSqliteDatabase } from './sqliteDatabase';

export function createNativeServices(): Services {
  return {
    database: createSqliteDatabase(),
    keyValueStore: createAsyncStorage('strumleaf'),
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
    connectivity: createNetInfoConnectivity(),
    WebView,
    iframeApiUrl: YOUTUBE_IFRAME_API_URL,
  };
}
