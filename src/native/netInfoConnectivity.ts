import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Services';

// An unknown state counts as online, so that a request is tried.
const isOnline = (state: NetInfoState): boolean => state.isConnected !== false;

export function createNetInfoConnectivity(): Connectivity {
  // By default the library polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    checkIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
