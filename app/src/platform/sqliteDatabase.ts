import type { DB, Scalar } from '@op-engineering/op-sqlite';
import {
  EVERY_RECORD,
  inProcessLocks,
  listingsOf,
  type DeviceDatabase,
  type DeviceWriter,
  type RecordKey,
} from '@pilates/core';

/** Each entry takes the file from one format to the next. */
const MIGRATIONS = [
  [
    'create table records (kind text not null, id text not null, json text not null, primary key (kind, id))',
    `create table listings (kind text not null, of_id text not null, sort_key text not null, id text not null,
       primary key (kind, of_id, sort_key, id)) without rowid`,
    'create index listings_by_record on listings (kind, id)',
    'create table shelves (shelf text not null, key text not null, json text not null, primary key (shelf, key))',
  ],
];

type Execute = (sql: string, parameters?: Scalar[]) => Promise<Record<string, Scalar>[]>;

function writerOver(execute: Execute): DeviceWriter {
  const select = async <T>(sql: string, parameters: Scalar[]): Promise<T[]> =>
    (await execute(sql, parameters)).map(({ json }) => JSON.parse(json as string) as T);
  const selectOne = async <T>(sql: string, parameters: Scalar[]): Promise<T | undefined> =>
    (await select<T>(sql, parameters))[0];
  const unlist = ({ kind, id }: RecordKey): Promise<unknown> =>
    execute('delete from listings where kind = ? and id = ?', [kind, id]);

  return {
    row: (kind, id) => selectOne('select json from records where kind = ? and id = ?', [kind, id]),
    list(kind, { of = EVERY_RECORD, from = '', to = '\uffff', descending, limit = -1 }) {
      const direction = descending ? 'desc' : 'asc';
      return select(
        `select json from listings cross join records using (kind, id)
         where kind = ? and of_id = ? and sort_key >= ? and sort_key < ?
         order by sort_key ${direction}, id ${direction} limit ?`,
        [kind, of, from, to, limit],
      );
    },
    entry: (shelf, key) => selectOne('select json from shelves where shelf = ? and key = ?', [shelf, key]),
    entries: (shelf) => select('select json from shelves where shelf = ? order by key', [shelf]),
    async putRows(rows) {
      await Promise.all(
        rows.flatMap((row) => [
          unlist(row),
          execute('insert or replace into records values (?, ?, ?)', [row.kind, row.id, JSON.stringify(row)]),
          ...listingsOf(row).map(({ of, sortKey }) =>
            execute('insert into listings values (?, ?, ?, ?)', [row.kind, of, sortKey, row.id]),
          ),
        ]),
      );
    },
    async removeRow(key) {
      await unlist(key);
      await execute('delete from records where kind = ? and id = ?', [key.kind, key.id]);
    },
    async putEntry(shelf, key, value) {
      await execute('insert or replace into shelves values (?, ?, ?)', [shelf, key, JSON.stringify(value)]);
    },
    async removeEntry(shelf, key) {
      await execute('delete from shelves where shelf = ? and key = ?', [shelf, key]);
    },
  };
}

/** op-sqlite runs a connection's statements in the order they were given, on one thread of its own. */
export async function sqliteDatabase(connection: DB): Promise<DeviceDatabase> {
  const exclusive = inProcessLocks();

  const transaction = <T>(work: (execute: Execute) => Promise<T>): Promise<T> =>
    exclusive('connection', async () => {
      let isOpen = true;
      // When one of several parallel steps fails, the others must not go on writing after the rollback.
      const execute: Execute = async (sql, parameters) => {
        if (!isOpen) throw new Error('The transaction has ended');
        return (await connection.execute(sql, parameters)).rows;
      };
      await connection.execute('begin');
      try {
        const result = await work(execute).finally(() => (isOpen = false));
        await connection.execute('commit');
        return result;
      } catch (error) {
        // After some failures, such as a full disk, SQLite has already rolled back.
        await connection.execute('rollback').catch(() => undefined);
        throw error;
      }
    });

  await connection.execute('pragma secure_delete = on');
  await transaction(async (execute) => {
    const [format] = await execute('select user_version from pragma_user_version');
    const pending = MIGRATIONS.slice(Number(format?.user_version)).flat();
    for (const statement of pending) await execute(statement);
    if (pending.length > 0) await execute(`pragma user_version = ${MIGRATIONS.length}`);
  });

  const run = <T>(work: (writer: DeviceWriter) => Promise<T>): Promise<T> =>
    transaction((execute) => work(writerOver(execute)));
  return { read: run, write: run, close: () => exclusive('connection', () => Promise.resolve(connection.close())) };
}
