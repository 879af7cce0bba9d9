import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '@/lib/services';

// NetInfo otherwise polls a remote host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  // `isConnected` is null while unknown, which counts as online.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
