import { dequal } from 'dequal';
import type { FieldsOf, KindName } from '../kinds/catalog';
import type { AnyFields, RecordKey, RecordOf } from '../records/row';

export const operations = ['create', 'update', 'delete'] as const;

export type Operation = (typeof operations)[number];

/** One step of an edit. An edit is a list of these that succeeds or fails whole. */
export interface Change extends RecordKey {
  op: Operation;
  /** For an update, only the fields to set. `null` clears one. */
  fields?: AnyFields;
  /** The version of the record that the author saw. Without it, the change is made on top of whatever is there. */
  baseVersion?: number;
  /** The values she saw for those fields, which tell the list items she changed from those she left alone. */
  seen?: AnyFields;
}

export interface EditContext {
  /** When she made the edit, by the server's clock. */
  at: number;
  timeZone: string;
  device?: string;
  /** The edit waited in an outbox. She has moved on, so what she did stands wherever it can. */
  queued: boolean;
}

/** `blank` is what an untouched form would give, in case another device has made the same record meanwhile. */
export function createOf<K extends KindName>(
  kind: K,
  id: string,
  fields: Partial<FieldsOf<K>>,
  blank?: Partial<FieldsOf<K>>,
): Change {
  return { kind, id, op: 'create', fields, ...(blank && { seen: blank }) };
}

/** An update that carries only what differs from the record as she saw it. */
export function updateOf<K extends KindName>(kind: K, record: RecordOf<K>, values: Partial<FieldsOf<K>>): Change {
  const fields: AnyFields = {};
  const seen: AnyFields = {};
  for (const [field, value] of Object.entries(values)) {
    const before = (record as AnyFields)[field];
    if (dequal(before, value)) continue;
    fields[field] = value ?? null;
    seen[field] = before ?? null;
  }
  return { kind, id: record.id, op: 'update', fields, seen, baseVersion: record.version };
}

export const deleteOf = (kind: KindName, id: string): Change => ({ kind, id, op: 'delete' });
