import { unique } from '../collections';
import { declarationOf, kindNames, type KindName } from '../kinds/catalog';
import type { Reference } from '../kinds/declaration';
import type { AnyFields, LiveRow, RecordKey } from './row';

export const itemsOf = (list: unknown): AnyFields[] =>
  Array.isArray(list) ? list.filter((item): item is AnyFields => typeof item === 'object' && item !== null) : [];

const targetKind = ({ to }: Reference, fields: AnyFields): KindName => (typeof to === 'string' ? to : to(fields));

/** The records that these fields point at. The fields may be partial. */
export function targetsOf(kind: KindName, fields: AnyFields): RecordKey[] {
  const targets: RecordKey[] = [];
  for (const reference of declarationOf(kind).references ?? []) {
    for (const holder of reference.list ? itemsOf(fields[reference.list]) : [fields]) {
      const id = holder[reference.field];
      if (typeof id === 'string') targets.push({ kind: targetKind(reference, fields), id });
    }
  }
  return targets;
}

export const targetIdsOf = (row: LiveRow): string[] => unique(targetsOf(row.kind, row.fields).map(({ id }) => id));

/** The members whose data this record is. */
export function memberIdsOf({ kind, id, fields }: LiveRow): string[] {
  if (kind === 'members') return [id];
  return targetsOf(kind, fields).flatMap((target) => (target.kind === 'members' ? [target.id] : []));
}

export const kindsReferringTo = (target: KindName): KindName[] =>
  kindNames.filter((kind) => declarationOf(kind).references?.some(({ to }) => typeof to !== 'string' || to === target));

/** Where the record stands in lists of its kind. */
export const sortKeyOf = ({ kind, fields }: LiveRow): string =>
  declarationOf(kind).sortKey?.(fields) ?? fields.createdAt;

export interface Detached {
  fields: AnyFields;
  /** The record belonged to the target and to nobody else. */
  orphaned: boolean;
}

/** The fields once a deleted record is taken out of them: links to it are cleared, and items that it owned go. */
export function detach(kind: KindName, original: AnyFields, deleted: RecordKey): Detached {
  const fields = { ...original };
  let orphaned = false;
  for (const reference of declarationOf(kind).references ?? []) {
    if (targetKind(reference, original) !== deleted.kind) continue;
    const { list, field, owner } = reference;
    const pointsAtDeleted = (holder: AnyFields): boolean => holder[field] === deleted.id;
    if (list === undefined) {
      if (!pointsAtDeleted(fields)) continue;
      if (owner) orphaned = true;
      else fields[field] = undefined;
      continue;
    }
    const items = itemsOf(fields[list]);
    if (!items.some(pointsAtDeleted)) continue;
    const remaining = owner
      ? items.filter((item) => !pointsAtDeleted(item))
      : items.map((item) => (pointsAtDeleted(item) ? withoutBlanks({ ...item, [field]: undefined }) : item));
    fields[list] = remaining;
    orphaned ||= remaining.length === 0;
  }
  return { fields, orphaned };
}

export const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';

/** A stored record has one way to say "no value": the field is absent. */
export function withoutBlanks(fields: AnyFields): AnyFields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => !isBlank(value)));
}
