import NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';

// Left on, the library would probe a third party's server to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;
NetInfo.addEventListener(({ isConnected }) => {
  online = isConnected !== false;
});

export const network: Network = {
  fixedServerAddress: undefined,
  isOnline: () => online,
  onChange: (listener) => NetInfo.addEventListener(listener),
};
