import { decide, findRecord, Overlay, Refusal, type Change, type EditContext, type RecordSource } from '@pilates/core';
import type { Services } from '../services';
import { RecordWriter } from '../storage/recordWriter';

export async function timeZoneOf(records: RecordSource, instructorId: string): Promise<string> {
  const settings = await findRecord(records, 'settings', instructorId);
  if (!settings) throw new Refusal('accountDeleted');
  return settings.timeZone;
}

/** Edits decided one after another and stored together. Routes, pushes and the demo all write through this. */
export class EditBatch {
  readonly records: Overlay;

  constructor(private readonly writer: RecordWriter) {
    this.records = new Overlay(writer);
  }

  /** A refused edit throws, and leaves the batch as it was. */
  async apply(
    changes: readonly Change[],
    context: Omit<EditContext, 'timeZone'> & { timeZone?: string },
  ): Promise<void> {
    const timeZone = context.timeZone ?? (await timeZoneOf(this.records, this.writer.instructorId));
    const { writes, notices } = await decide(changes, this.records, { ...context, timeZone });
    this.records.write([...writes, ...notices]);
  }

  save(): Promise<void> {
    return this.writer.save(this.records.writes);
  }
}

/** Applies one edit made now, by someone who is waiting for the answer, and reads the outcome before the commit. */
export function editNow<T>(
  { storage, now }: Services,
  instructorId: string,
  changes: readonly Change[],
  readOutcome: (records: RecordSource) => Promise<T>,
): Promise<T> {
  return storage.write(async (database) => {
    const writer = new RecordWriter(database, instructorId);
    const batch = new EditBatch(writer);
    await batch.apply(changes, { at: now(), queued: false });
    await batch.save();
    return readOutcome(writer);
  });
}
