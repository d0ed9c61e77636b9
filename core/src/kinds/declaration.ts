import type * as z from 'zod';
import type { Change, EditContext, Operation } from '../edits/change';
import type { AnyFields, Timestamps } from '../records/row';
import type { RecordSource } from '../records/source';
import type { CalendarDate } from '../time/calendar';
import { dateInZone } from '../time/zones';
import { invalidField } from '../validation/problems';
import type { KindName } from './catalog';

/** A field that holds another record's id. */
export interface Reference {
  field: string;
  /** The list whose items have the field, when it is not on the record itself. */
  list?: string;
  to: KindName | ((fields: AnyFields) => KindName);
  /** Deleting an owner takes the record or list item with it. Deleting anything else only clears the field. */
  owner?: boolean;
}

/** A record as a change would leave it. */
export interface Proposal<Fields> {
  id: string;
  before: Fields | undefined;
  after: Fields;
  /** Whether another device set the field after the author of this edit last saw the record. */
  changedUnseen: (field: string) => boolean;
  records: RecordSource;
  context: EditContext;
}

/** Everything that routes, OpenAPI, sync, cascades and forms need to know about one kind of record. */
export interface Declaration<Fields = AnyFields> {
  schema: z.ZodObject & z.ZodType<Fields>;
  /** For each list whose items are edited one by one, the item field that tells them apart. */
  lists?: Record<string, string>;
  references?: Reference[];
  /** Fields that cannot change once the record exists. */
  fixed?: string[];
  /** Fields that only `settle` sets. Values sent for them are ignored. */
  managed?: string[];
  /** What an edit may do to this kind; everything by default. */
  operations?: Operation[];
  /** Fields whose conflicts are not worth a notice. */
  quiet?: string[];
  /** A value that wins every conflict over its field, whenever it was set. */
  final?: Record<string, unknown>;
  /** Lists follow this text; by default they are in order of creation. */
  sortKey?(fields: Fields & Timestamps): string;
  /** The id of a new record that came without one; random by default. */
  naturalId?(fields: Fields): string;
  /** Throws a `Refusal` when a rule forbids the proposal. */
  check?(proposal: Proposal<Fields>): void | Promise<void>;
  /** The fields to store, with the managed ones brought up to date. */
  settle?(proposal: Proposal<Fields>): Fields;
  /** Changes to other records that saving this one brings with it. */
  implies?(proposal: Proposal<Fields>): Promise<Change[]>;
  /** Values computed on every read, and never stored or synced. */
  derived?: {
    schema: z.ZodObject;
    compute(
      records: (Fields & { id: string })[],
      source: RecordSource,
      today: () => Promise<CalendarDate>,
    ): Promise<AnyFields[]>;
  };
}

export const ofMember: Reference = { field: 'memberId', to: 'members', owner: true };

/** Same-day records keep the order they were made in. */
export const byDate = ({ date, createdAt }: { date: CalendarDate } & Timestamps): string => `${date} ${createdAt}`;

/** A check that a date, when it is set or changed, is not after the instructor's today. */
export function notInFuture<Field extends string>(field: Field) {
  return ({ before, after, context }: Proposal<Partial<Record<Field, CalendarDate>>>): void => {
    const date = after[field];
    if (date !== undefined && date !== before?.[field] && date > dateInZone(context.at, context.timeZone)) {
      throw invalidField(field, 'future');
    }
  };
}
