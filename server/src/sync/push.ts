import { editSchema, orRefusal, parse, Refusal, type EditResult, type ErrorBody, type pushSchema } from '@pilates/core';
import type * as z from 'zod';
import { EditBatch } from '../records/editBatch';
import type { RecordWriter } from '../storage/recordWriter';

const resultOf = (id: string, error: ErrorBody | undefined): EditResult =>
  error ? { id, status: 'rejected', error } : { id, status: 'applied' };

/** Applies the edits in order. Each verdict is stored with its edit, so a retry changes nothing and hears the same. */
export async function applyPush(
  writer: RecordWriter,
  { sentAt, device, edits }: z.infer<typeof pushSchema>,
  now: number,
): Promise<EditResult[]> {
  if (edits.length === 0) return [];
  const verdicts = await writer.receipts(edits.map(({ id }) => id));
  const batch = new EditBatch(writer);
  const decided: EditResult[] = [];
  let at = 0;

  async function apply(unchecked: unknown): Promise<void> {
    const { madeAt, timeZone, changes } = parse(editSchema, unchecked);
    // Only the edit's age is taken from the device's clock, and never so as to reorder its edits.
    at = Math.max(at, now - Math.max(0, Date.parse(sentAt) - Date.parse(madeAt)));
    await batch.apply(changes, { at, timeZone, device, queued: true });
  }

  for (const edit of edits) {
    if (verdicts.has(edit.id)) continue;
    const outcome = await orRefusal(apply(edit));
    const error = outcome instanceof Refusal ? outcome.body : undefined;
    verdicts.set(edit.id, error);
    decided.push(resultOf(edit.id, error));
  }
  await batch.save();
  await writer.saveReceipts(decided);
  return edits.map(({ id }) => resultOf(id, verdicts.get(id)));
}
