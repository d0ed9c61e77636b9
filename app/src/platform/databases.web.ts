import {
  EVERY_RECORD,
  keyOf,
  listingsOf,
  shelfNames,
  type DeviceWriter,
  type KindName,
  type LiveRow,
  type Row,
} from '@pilates/core';
import { deleteDB, openDB, type IDBPDatabase, type IDBPTransaction } from 'idb';
import type { Databases } from './types';

const FORMAT = 1;
const STORES = ['records', ...shelfNames];

interface Filed {
  row: Row;
  listings: string[];
}

const nameOf = (accountId: string): string => `account-${accountId}`;

const listingKey = (kind: KindName, of: string, sortKey: string): string => `${kind}|${of}|${sortKey}`;

function writerOver(transaction: IDBPTransaction<unknown, string[], 'readwrite'>): DeviceWriter {
  const records = transaction.objectStore('records');
  return {
    row: async (kind, id) => ((await records.get(keyOf({ kind, id }))) as Filed | undefined)?.row,
    async list(kind, { of = EVERY_RECORD, from = '', to = '\uffff', descending, limit }) {
      // IndexedDB rejects an empty range, and takes a limit of 0 to mean none.
      if (from >= to || limit === 0) return [];
      const range = IDBKeyRange.bound(listingKey(kind, of, from), listingKey(kind, of, to), false, true);
      const listings = records.index('listings');
      let found: Filed[];
      if (descending) {
        // Keys are cheap to read in bulk, where a backward cursor costs a round trip for each record.
        const keys = (await listings.getAllKeys(range)).reverse().slice(0, limit);
        found = (await Promise.all(keys.map((key) => records.get(key)))) as Filed[];
      } else {
        found = (await listings.getAll(range, limit)) as Filed[];
      }
      return found.map(({ row }) => row as LiveRow);
    },
    entry: (shelf, key) => transaction.objectStore(shelf).get(key),
    entries: (shelf) => transaction.objectStore(shelf).getAll(),
    async putRows(rows) {
      await Promise.all(
        rows.map((row) => {
          const listings = listingsOf(row).map(({ of, sortKey }) => listingKey(row.kind, of, sortKey));
          return records.put({ row, listings } satisfies Filed, keyOf(row));
        }),
      );
    },
    removeRow: (key) => records.delete(keyOf(key)),
    async putEntry(shelf, key, value) {
      await transaction.objectStore(shelf).put(value, key);
    },
    removeEntry: (shelf, key) => transaction.objectStore(shelf).delete(key),
  };
}

async function transact<T>(
  database: IDBPDatabase,
  mode: 'readonly' | 'readwrite',
  work: (writer: DeviceWriter) => Promise<T>,
): Promise<T> {
  const transaction = database.transaction(STORES, mode as 'readwrite', { durability: 'strict' });
  const working = work(writerOver(transaction)).catch((error: unknown) => {
    if (!transaction.error) transaction.abort();
    throw error;
  });
  const [result] = await Promise.all([working, transaction.done]);
  return result;
}

export const databases: Databases = {
  async open(accountId) {
    const database = await openDB(nameOf(accountId), FORMAT, {
      upgrade(created) {
        created.createObjectStore('records').createIndex('listings', 'listings', { multiEntry: true });
        for (const shelf of shelfNames) created.createObjectStore(shelf);
      },
      // Another tab is erasing or upgrading it.
      blocking: () => database.close(),
    });
    return {
      read: (work) => transact(database, 'readonly', work),
      write: (work) => transact(database, 'readwrite', work),
      close: () => Promise.resolve(database.close()),
    };
  },
  erase: (accountId) => deleteDB(nameOf(accountId)),
};
