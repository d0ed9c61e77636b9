import * as z from 'zod';
import type { RecordOf } from '../records/row';
import { hasText } from '../rules/richText';
import { id, itemId, keyedList, line, note, richText } from '../validation/fields';
import { reportAs } from '../validation/problems';
import { ofMember, type Declaration } from './declaration';

const checklistItem = z.object({ id: itemId, text: line(200), done: z.boolean().default(false) });

const schema = z
  .object({
    memberId: id,
    kind: z.enum(['memo', 'prep']).default('memo'),
    classId: id.optional(),
    body: richText.optional(),
    plan: note.optional(),
    cautions: note.optional(),
    checklist: keyedList(checklistItem, 'id', 50).default([]),
  })
  .refine(
    ({ kind, body, checklist }) => kind !== 'memo' || checklist.length > 0 || hasText(body ?? ''),
    reportAs('required', 'body'),
  );

export type ChecklistItem = z.infer<typeof checklistItem>;
export type NoteFields = z.infer<typeof schema>;
export type Note = RecordOf<'private-notes'>;

export const privateNotes: Declaration<NoteFields> = {
  schema,
  lists: { checklist: 'id' },
  references: [ofMember, { field: 'classId', to: 'classes' }],
  fixed: ['memberId', 'kind'],
};
