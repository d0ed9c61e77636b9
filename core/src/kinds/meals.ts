import * as z from 'zod';
import { calendarDate, clockTime, id, note } from '../validation/fields';
import { ofMember, type Declaration } from './declaration';

const schema = z.object({
  memberId: id,
  date: calendarDate,
  type: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  time: clockTime,
  photoId: id.optional(),
  description: note.optional(),
});

export type MealFields = z.infer<typeof schema>;

export const meals: Declaration<MealFields> = {
  schema,
  references: [ofMember],
  fixed: ['memberId'],
  sortKey: ({ date, time }) => `${date} ${time}`,
};
