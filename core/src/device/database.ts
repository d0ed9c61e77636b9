import type { Change } from '../edits/change';
import type { ErrorBody } from '../errors';
import type { KindName } from '../kinds/catalog';
import { sortKeyOf, targetIdsOf } from '../records/references';
import { isLive, toRecord, type LiveRow, type RecordKey, type RecordOf, type Row } from '../records/row';
import type { RecordSource } from '../records/source';
import type { MemberSummary } from './summary';

/** A change, with the members it is about, so that deleting one of them can find her part of it. */
export type QueuedChange = Change & { memberIds: string[] };

export interface QueuedEdit {
  id: string;
  /** Its place in the outbox. */
  sequence: number;
  changes: QueuedChange[];
  timeZone: string;
  /** When it was made: by the device's clock, by the monotonic clock of one run of the app, and by the server's. */
  made: { wall: number; run: string; tick: number; server: number };
  /** The server has applied it. It stays in the outbox until a pull has brought its result. */
  acknowledged?: boolean;
}

export type RefusedEdit = QueuedEdit & { error: ErrorBody };

export interface SyncState {
  device: string;
  nextSequence: number;
  cursor?: string;
  /** From 0 to 1 during the first pull. Balances cannot be trusted until it has reached 1. */
  firstPull: number;
  /** The server's clock minus the device's. */
  clockOffset: number;
  /** Members whose summaries wait for the end of a pull. */
  staleSummaries: string[];
}

/** What a device keeps beside the records, as values by key. */
export interface Shelves {
  state: SyncState;
  outbox: QueuedEdit;
  refused: RefusedEdit;
  /** The server's copy of each record that the outbox touches. No row means that the server has none. */
  confirmed: RecordKey & { row?: Row };
  summaries: MemberSummary;
  drafts: { key: string; memberIds: string[]; content: unknown };
}

export type ShelfName = keyof Shelves;

export const shelfNames: ShelfName[] = ['state', 'outbox', 'refused', 'confirmed', 'summaries', 'drafts'];

/** Live records of one kind, in the order of their sort keys. */
export interface ListQuery {
  /** Only those that refer to this id. */
  of?: string;
  /** Inclusive. */
  from?: string;
  /** Exclusive. */
  to?: string;
  descending?: boolean;
  limit?: number;
}

export interface DeviceReader {
  row(kind: KindName, id: string): Promise<Row | undefined>;
  list(kind: KindName, query: ListQuery): Promise<LiveRow[]>;
  entry<S extends ShelfName>(shelf: S, key: string): Promise<Shelves[S] | undefined>;
  entries<S extends ShelfName>(shelf: S): Promise<Shelves[S][]>;
}

export interface DeviceWriter extends DeviceReader {
  putRows(rows: readonly Row[]): Promise<void>;
  removeRow(key: RecordKey): Promise<void>;
  putEntry<S extends ShelfName>(shelf: S, key: string, value: Shelves[S]): Promise<void>;
  removeEntry(shelf: ShelfName, key: string): Promise<void>;
}

/** One account's storage on one device. Work may await only its transaction, and a throw undoes all of it. */
export interface DeviceDatabase {
  read<T>(work: (reader: DeviceReader) => Promise<T>): Promise<T>;
  write<T>(work: (writer: DeviceWriter) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** Stands for `ListQuery.of` when a list takes every record of its kind. */
export const EVERY_RECORD = '*';

/** Where a database must file a row for `list` to find it. */
export function listingsOf(row: Row): { of: string; sortKey: string }[] {
  if (!isLive(row)) return [];
  const sortKey = sortKeyOf(row);
  return [EVERY_RECORD, ...targetIdsOf(row)].map((of) => ({ of, sortKey }));
}

export async function listRecords<K extends KindName>(
  reader: DeviceReader,
  kind: K,
  query: ListQuery = {},
): Promise<RecordOf<K>[]> {
  return (await reader.list(kind, query)).map((row) => toRecord<K>(row));
}

export function sourceOf(reader: DeviceReader): RecordSource {
  return {
    row: (kind, id) => reader.row(kind, id),
    async referring(kind, targetIds) {
      const rows = (await Promise.all(targetIds.map((of) => reader.list(kind, { of })))).flat();
      return [...new Map(rows.map((row) => [row.id, row])).values()];
    },
  };
}
