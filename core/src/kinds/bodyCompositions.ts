import * as z from 'zod';
import { findRecord } from '../records/source';
import { bmiOf } from '../rules/bmi';
import { calendarDate, id, note } from '../validation/fields';
import { byDate, notInFuture, ofMember, type Declaration } from './declaration';

const schema = z.object({
  memberId: id,
  date: calendarDate,
  weightKg: z.number().min(20).max(300),
  bodyFatPct: z.number().min(2).max(70).optional(),
  muscleKg: z.number().min(1).max(150).optional(),
  visceralLevel: z.int().min(1).max(60).optional(),
  waistCm: z.number().min(30).max(250).optional(),
  note: note.optional(),
});

export type BodyCompositionFields = z.infer<typeof schema>;

export const bodyCompositions: Declaration<BodyCompositionFields> = {
  schema,
  references: [ofMember],
  fixed: ['memberId'],
  sortKey: byDate,
  check: notInFuture('date'),
  derived: {
    schema: z.object({ bmi: z.number().optional() }),
    compute: (records, source) =>
      Promise.all(
        records.map(async ({ memberId, weightKg }) => {
          const heightCm = (await findRecord(source, 'members', memberId))?.heightCm;
          return { bmi: heightCm && bmiOf(weightKg, heightCm) };
        }),
      ),
  },
};
