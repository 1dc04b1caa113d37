import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/network';

/** Both phones also report `isConnected: false` while they cannot yet tell, and then it is worth a try. */
const isOnline = ({ type }: NetInfoState) => type !== 'none';

export function createConnectivity(): Connectivity {
  // The library's own test of the connection would call a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: () => NetInfo.fetch().then(isOnline),
    onChange(listener) {
      let online = true;
      return NetInfo.addEventListener(state => {
        if (isOnline(state) === online) return;
        online = !online;
        listener(online);
      });
    },
  };
}
