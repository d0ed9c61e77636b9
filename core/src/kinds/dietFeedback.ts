import * as z from 'zod';
import { calendarDate, id, line, note } from '../validation/fields';
import { byDate, ofMember, type Declaration } from './declaration';

const schema = z.object({ memberId: id, date: calendarDate, text: note, model: line(100) });

export type DietFeedbackFields = z.infer<typeof schema>;

export const dietFeedback: Declaration<DietFeedbackFields> = {
  schema,
  references: [ofMember],
  fixed: ['memberId'],
  sortKey: byDate,
};
