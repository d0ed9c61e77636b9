import type { Secrets } from './types';

// A browser has no keychain. The content security policy keeps other scripts away from this storage.
export const secrets: Secrets = {
  read: (name) => Promise.resolve(localStorage.getItem(`secret/${name}`) ?? undefined),
  write: (name, value) => Promise.resolve(localStorage.setItem(`secret/${name}`, value)),
  remove: (name) => Promise.resolve(localStorage.removeItem(`secret/${name}`)),
};
