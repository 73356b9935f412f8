import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../shared/services/AppServices';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // By default the library probes a third-party URL. Our own requests show what is reachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
