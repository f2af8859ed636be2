import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Connectivity } from '../services/Services';

// `isConnected` is also false for an unknown network type, such as USB
// tethering, where a request can succeed.
const isOnline = (state: NetInfoState): boolean =>
  state.type !== NetInfoStateType.none;

export function createNetInfoConnectivity(): Connectivity {
  // By default the library polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // fetch() returns a cached state, which misses changes made in the background.
    checkIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
