import * as z from 'zod';
import { unique } from '../collections';
import { updateOf } from '../edits/change';
import { Refusal } from '../errors';
import { derivedId } from '../ids';
import type { RecordOf } from '../records/row';
import { findRecord, recordsReferring } from '../records/source';
import { id, line, note } from '../validation/fields';
import { ofMember, type Declaration } from './declaration';

export const ratings = [1, 2, 3, 4, 5] as const;

const schema = z.object({
  classId: id,
  memberId: id,
  exercises: z.array(line(100)).max(100).overwrite(unique).default([]),
  wentWell: note.optional(),
  improve: note.optional(),
  pain: z.boolean().default(false),
  painNote: note.optional(),
  homework: note.optional(),
  rating: z.int().min(1).max(ratings.length),
});

export type FeedbackFields = z.infer<typeof schema>;
export type Feedback = RecordOf<'class-feedback'>;

export const feedbackIdOf = ({ classId, memberId }: Pick<FeedbackFields, 'classId' | 'memberId'>): string =>
  derivedId(classId, memberId);

export const classFeedback: Declaration<FeedbackFields> = {
  schema,
  references: [ofMember, { field: 'classId', to: 'classes', owner: true }],
  fixed: ['classId', 'memberId'],
  naturalId: feedbackIdOf,
  async check({ before, after, records, context }) {
    if (before) return;
    const ofClass = await recordsReferring(records, 'class-feedback', [after.classId]);
    if (ofClass.some(({ memberId }) => memberId === after.memberId)) throw new Refusal('alreadyExists');
    // Words written offline are kept, whatever has happened to the class since.
    if (context.queued) return;
    const taught = await findRecord(records, 'classes', after.classId);
    if (taught?.status === 'cancelled') throw new Refusal('classCancelled');
    if (!taught?.attendees.some(({ memberId }) => memberId === after.memberId)) throw new Refusal('notAttendee');
  },
  async implies({ after, records }) {
    const taught = await findRecord(records, 'classes', after.classId);
    return taught?.status === 'scheduled' ? [updateOf('classes', taught, { status: 'completed' })] : [];
  },
};
