import { inProcessLocks } from '@pilates/core';
import type { Siblings } from './types';

const channel = new BroadcastChannel('pilates');

export const siblings: Siblings = {
  // Browsers withhold Web Locks from a page served over plain HTTP, as on a home network.
  exclusive: isSecureContext ? (name, work) => navigator.locks.request(name, work) : inProcessLocks(),
  announce: (topic) => channel.postMessage(topic),
  onAnnounce(topic, listener) {
    const onMessage = ({ data }: MessageEvent): void => {
      if (data === topic) listener();
    };
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
