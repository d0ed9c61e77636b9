import type { Network } from './types';

const EVENTS = ['online', 'offline'];

export const network: Network = {
  fixedServerAddress: location.origin,
  isOnline: () => navigator.onLine,
  onChange(listener) {
    for (const event of EVENTS) addEventListener(event, listener);
    return () => {
      for (const event of EVENTS) removeEventListener(event, listener);
    };
  },
};
