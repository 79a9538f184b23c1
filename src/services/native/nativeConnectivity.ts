import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../types';

export function createNativeConnectivityService(): ConnectivityService {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
