import { inProcessLocks } from '@pilates/core';
import type { Siblings } from './types';

/** A phone runs one copy of the app, so there is nobody to tell. */
export const siblings: Siblings = {
  exclusive: inProcessLocks(),
  announce: () => undefined,
  onAnnounce: () => () => undefined,
};
