import type { Mailer } from './accounts/mailer';
import type { Config } from './config';
import type { Storage } from './storage/storage';

/** What the routes need from outside themselves. */
export interface Services {
  config: Config;
  storage: Storage;
  mailer: Mailer;
  now: () => number;
}
