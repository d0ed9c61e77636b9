import type { Preferences } from './types';

export const preferences: Preferences = {
  read: (name) => localStorage.getItem(name) ?? undefined,
  write: (name, value) => (value === undefined ? localStorage.removeItem(name) : localStorage.setItem(name, value)),
};
