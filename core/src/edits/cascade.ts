import { Refusal } from '../errors';
import type { Overlay } from '../records/overlay';
import { detach, kindsReferringTo, targetsOf, withoutBlanks } from '../records/references';
import { isLive, isTombstone, keyOf, WHOLE_RECORD, type AnyFields, type RecordKey, type Row } from '../records/row';
import type { RecordSource } from '../records/source';
import { toInstant } from '../time/calendar';
import type { Change, EditContext } from './change';
import { stampFor } from './merge';

/** Leaves a tombstone, deletes what the record alone owned, and takes it out of everything else. */
export async function deleteRecord(records: Overlay, { kind, id }: RecordKey, context: EditContext): Promise<void> {
  const row = await records.row(kind, id);
  records.write([{ kind, id, version: row?.version ?? 0, stamps: { [WHOLE_RECORD]: stampFor(row, context) } }]);

  for (const referringKind of kindsReferringTo(kind)) {
    for (const found of await records.referring(referringKind, [id])) {
      const { fields, orphaned } = detach(referringKind, found.fields, { kind, id });
      if (orphaned) await deleteRecord(records, found, context);
      else records.write([withFields(found, fields, context)]);
    }
  }
}

export function withFields(row: Row, fields: AnyFields, { at }: EditContext): Required<Row> {
  const updatedAt = toInstant(at);
  return { ...row, fields: { ...withoutBlanks(fields), createdAt: row.fields?.createdAt ?? updatedAt, updatedAt } };
}

/** The change as it would have been had the target already been deleted. */
export function withoutTarget(change: Change, target: RecordKey): { change: Change; orphaned: boolean } {
  const { fields, orphaned } = detach(change.kind, change.fields ?? {}, target);
  const seen = change.seen && detach(change.kind, change.seen, target).fields;
  return { change: { ...change, fields, ...(seen && { seen }) }, orphaned };
}

/**
 * Checks that what a change newly refers to exists in this account. A queued change that names something deleted
 * gets the cascade it missed, and is refused only when no owner is left.
 */
export async function resolveTargets(
  original: Change,
  current: AnyFields | undefined,
  records: RecordSource,
  { queued }: EditContext,
): Promise<Change> {
  const { kind, fields = {}, seen = {} } = original;
  const alreadyLinked = new Set(current && targetsOf(kind, current).map(keyOf));
  const seenLinked = targetsOf(kind, seen);
  let change = original;
  for (const target of [...targetsOf(kind, fields), ...seenLinked]) {
    if (alreadyLinked.has(keyOf(target))) continue;
    const row = await records.row(target.kind, target.id);
    if (isLive(row)) continue;
    // A form that was open while the target was deleted is as late as a queued edit.
    const isLate = seenLinked.some(({ id }) => id === target.id) || (queued && isTombstone(row));
    if (!isLate) throw new Refusal(row ? 'ownerDeleted' : 'notFound');
    const detached = withoutTarget(change, target);
    if (detached.orphaned) throw new Refusal('ownerDeleted');
    change = detached.change;
  }
  return change;
}
