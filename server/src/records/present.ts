import {
  dateInZone,
  declarationOf,
  idSchema,
  instantSchema,
  isLive,
  Overlay,
  Refusal,
  type AnyFields,
  type KindName,
  type LiveRow,
  type RecordKey,
  type RecordSource,
} from '@pilates/core';
import * as z from 'zod';
import { timeZoneOf } from './editBatch';

export interface Viewer {
  instructorId: string;
  now: number;
}

export function presentedSchema(kind: KindName): z.ZodType<AnyFields> {
  const { schema, derived } = declarationOf(kind);
  const common = { id: idSchema, instructorId: idSchema, version: z.int() };
  return z.object({
    ...common,
    ...schema.shape,
    ...derived?.schema.shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  });
}

/** Records as the per-kind routes return them, with their derived values. */
export async function present(
  kind: KindName,
  rows: readonly LiveRow[],
  source: RecordSource,
  { instructorId, now }: Viewer,
): Promise<AnyFields[]> {
  const records = rows.map(({ id, version, fields }) => ({ id, instructorId, version, ...fields }));
  const today = async (): Promise<string> => dateInZone(now, await timeZoneOf(source, instructorId));
  // The overlay remembers what it loads, so that fifty measurements read their member once.
  const derived = await declarationOf(kind).derived?.compute(records, new Overlay(source), today);
  return records.map((record, index) => Object.assign(record, derived?.[index]));
}

export async function presentOne({ kind, id }: RecordKey, source: RecordSource, viewer: Viewer): Promise<AnyFields> {
  const row = await source.row(kind, id);
  const [record] = isLive(row) ? await present(kind, [row], source, viewer) : [];
  if (!record) throw new Refusal('notFound');
  return record;
}
