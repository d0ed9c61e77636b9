import * as z from 'zod';
import type { RecordOf } from '../records/row';
import { id } from '../validation/fields';
import type { KindName } from './catalog';
import { ofMember, type Declaration } from './declaration';

const schema = z.object({
  recordKind: z.string(),
  recordId: id,
  field: z.string(),
  /** Which item, when the field is a list. */
  item: z.string().optional(),
  /** The attendee, when the item is one, so that deleting her takes the notice too. */
  memberId: id.optional(),
  kept: z.unknown().optional(),
  other: z.unknown().optional(),
});

export type NoticeFields = z.infer<typeof schema>;
export type Notice = RecordOf<'conflict-notices'>;

export const subjectKindOf = ({ recordKind }: { recordKind?: unknown }): KindName => recordKind as KindName;

/** Written by the server when two devices set one field differently. She can only dismiss one. */
export const conflictNotices: Declaration<NoticeFields> = {
  schema,
  references: [{ field: 'recordId', to: subjectKindOf, owner: true }, ofMember],
  operations: ['delete'],
};
