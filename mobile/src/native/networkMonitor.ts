import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../shared/services/AppServices';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // Disable NetInfo's reachability requests to a third-party URL. Failed API requests already
    // indicate that the server is unreachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
