import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { migrate } from './migrate';
import type { Database, Storage } from './storage';
import { WriteQueue } from './writeQueue';

export const isStorageError = (error: unknown): boolean => error instanceof SQLite.SqliteError;

/** Kysely prepares a statement on every call, which costs more than running most of ours. */
function queryBuilderFor(connection: SQLite.Database): Database {
  const statements = new LRUCache<string, SQLite.Statement>({ max: 500, memoMethod: (sql) => connection.prepare(sql) });
  const database = { prepare: (sql: string) => statements.memo(sql), close: () => connection.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

export async function openSqlite(dataDir: string): Promise<Storage> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'pilates.sqlite');

  const writing = new SQLite(file);
  for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    writing.pragma(setting);
  }
  writing.pragma('busy_timeout = 0');
  const writer = queryBuilderFor(writing);
  const queue = new WriteQueue(writing);
  await queue.run(() => migrate(writer));

  const reading = new SQLite(file, { readonly: true, timeout: 0 });
  return {
    reader: queryBuilderFor(reading),
    write: (work) => queue.run(() => work(writer)),
    async close() {
      await queue.idle();
      reading.close();
      writing.close();
    },
  };
}
