import type { FieldsOf, KindName } from '../kinds/catalog';

/** A record's fields, seen by code that serves every kind. */
export type AnyFields = Record<string, unknown>;

export type Timestamps = { createdAt: string; updatedAt: string };

/** Who last set a field, and when. Conflicts are judged from these. */
export interface Stamp {
  /** The record's version just before the field was set. */
  after: number;
  at: number;
  device?: string;
}

/** Stamps by field path. A field that was never changed falls back to `WHOLE_RECORD`. */
export type Stamps = Record<string, Stamp>;

export const WHOLE_RECORD = '*';

export interface RecordKey {
  kind: KindName;
  id: string;
}

/** A record as the server and the devices store it. Without fields it is a tombstone. */
export interface Row extends RecordKey {
  /** The account's change number when the server last wrote the record; 0 until it has. */
  version: number;
  stamps: Stamps;
  fields?: AnyFields & Timestamps;
}

export type LiveRow = Required<Row>;

/** A record as rules and screens read it. */
export type RecordOf<K extends KindName> = FieldsOf<K> & Timestamps & { id: string; version: number };

export const keyOf = ({ kind, id }: RecordKey): string => `${kind}/${id}`;

export const isLive = (row: Row | undefined): row is LiveRow => row?.fields !== undefined;

export const isTombstone = (row: Row | undefined): row is Row => row !== undefined && row.fields === undefined;

/** Fields were checked against their kind's schema on the way in, so they are trusted on the way out. */
export const toRecord = <K extends KindName>(row: LiveRow): RecordOf<K> =>
  ({ id: row.id, version: row.version, ...row.fields }) as unknown as RecordOf<K>;
