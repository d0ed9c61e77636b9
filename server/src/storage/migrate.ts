import { Migrator } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as records from './migrations/002-records';
import type { Database } from './storage';

const migrations = { '001-accounts': accounts, '002-records': records };

export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
