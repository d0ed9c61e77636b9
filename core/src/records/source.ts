import type { KindName } from '../kinds/catalog';
import { isLive, toRecord, type LiveRow, type RecordOf, type Row } from './row';

/** All that the rules may ask of a store. It is bound to one instructor. */
export interface RecordSource {
  /** The record or its tombstone. */
  row(kind: KindName, id: string): Promise<Row | undefined>;
  /** Live records of a kind that refer to any of the ids, each once, in no set order. */
  referring(kind: KindName, targetIds: readonly string[]): Promise<LiveRow[]>;
}

export async function findRecord<K extends KindName>(
  source: RecordSource,
  kind: K,
  id: string | undefined,
): Promise<RecordOf<K> | undefined> {
  const row = id === undefined ? undefined : await source.row(kind, id);
  return isLive(row) ? toRecord<K>(row) : undefined;
}

export async function recordsReferring<K extends KindName>(
  source: RecordSource,
  kind: K,
  targetIds: readonly string[],
): Promise<RecordOf<K>[]> {
  return targetIds.length === 0 ? [] : (await source.referring(kind, targetIds)).map((row) => toRecord<K>(row));
}
