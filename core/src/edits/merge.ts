import { dequal } from 'dequal';
import { unique } from '../collections';
import { declarationOf } from '../kinds/catalog';
import { itemsOf, withoutBlanks } from '../records/references';
import { WHOLE_RECORD, type AnyFields, type LiveRow, type Row, type Stamp, type Stamps } from '../records/row';
import type { Change, EditContext } from './change';

/** Two devices gave one field, or one list item, different values without seeing each other's. */
export interface Conflict {
  field: string;
  item?: string;
  kept: unknown;
  other: unknown;
}

export interface Merged {
  fields: AnyFields;
  stamps: Stamps;
  conflicts: Conflict[];
}

export function stampFor(row: Row | undefined, { at, device }: EditContext): Stamp {
  return { after: row?.version ?? 0, at, ...(device && { device }) };
}

/** Whether the stamp is another device's, and newer than what the author of the change had. */
export function isUnseen(stamp: Stamp | undefined, { baseVersion }: Change, { device }: EditContext): boolean {
  if (!stamp || baseVersion === undefined) return false;
  return stamp.after >= baseVersion && (device === undefined || stamp.device !== device);
}

/** Lays a change's checked fields over a record, settling each field and each list item on its own. */
export function merge(row: LiveRow, change: Change, context: EditContext): Merged {
  const { lists, final, quiet } = declarationOf(row.kind);
  const stamps = { ...row.stamps };
  const conflicts: Conflict[] = [];

  function settle(place: { field: string; item?: string }, seen: unknown, current: unknown, wanted: unknown): unknown {
    if (change.seen && dequal(seen, wanted)) return current;
    const path = place.item === undefined ? place.field : `${place.field}/${place.item}`;
    const stamp = stamps[path] ?? (current === undefined ? undefined : stamps[WHOLE_RECORD]);
    const concurrent = isUnseen(stamp, change, context) && !(change.seen && dequal(seen, current));
    const isLater = context.at >= (stamp?.at ?? 0);

    if (dequal(current, wanted)) {
      // Agreeing later still counts as later, should a third device disagree.
      if (concurrent && isLater && change.seen) stamps[path] = stampFor(row, context);
      return current;
    }
    const isFinal = (value: unknown): boolean => value !== undefined && final?.[place.field] === value;
    const wins = !concurrent || isFinal(wanted) || (isLater && !isFinal(current));
    if (wins) stamps[path] = { ...stampFor(row, context), at: Math.max(context.at, stamp?.at ?? 0) };
    const [kept, other] = wins ? [wanted, current] : [current, wanted];
    if (concurrent && !quiet?.includes(place.field)) conflicts.push({ ...place, kept, other });
    return kept;
  }

  function settleList(field: string, itemKey: string, wantedList: unknown): unknown[] {
    const byKey = (list: unknown): Map<string, AnyFields> =>
      new Map(itemsOf(list).map((item) => [String(item[itemKey]), withoutBlanks(item)]));
    const [seen, current, wanted] = [byKey(change.seen?.[field]), byKey(row.fields[field]), byKey(wantedList)];
    return unique([...wanted.keys(), ...current.keys()])
      .map((item) => settle({ field, item }, seen.get(item), current.get(item), wanted.get(item)))
      .filter((value) => value !== undefined);
  }

  const fields: AnyFields = { ...row.fields };
  for (const [field, wanted] of Object.entries(change.fields ?? {})) {
    const itemKey = lists?.[field];
    fields[field] = itemKey
      ? settleList(field, itemKey, wanted)
      : settle({ field }, change.seen?.[field] ?? undefined, row.fields[field], wanted);
  }
  return { fields, stamps, conflicts };
}
