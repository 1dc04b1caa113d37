import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/network';

/** Where the phone cannot tell, it is worth a try. */
const isOnline = ({ isConnected }: NetInfoState) => isConnected !== false;

export function createConnectivity(): Connectivity {
  // The library's own test of the connection would call a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: () => NetInfo.fetch().then(isOnline),
    onReturn(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener(state => {
        const returned = isOnline(state) && !wasOnline;
        wasOnline = isOnline(state);
        if (returned) listener();
      });
    },
  };
}
