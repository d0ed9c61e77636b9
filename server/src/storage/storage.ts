import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface Storage {
  /** Sees only what has been committed. */
  readonly reader: Database;
  /** Runs the work in a transaction, and resolves once that is on disk. The work must wait for nothing else. */
  write<T>(work: (database: Database) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
