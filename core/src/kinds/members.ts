import * as z from 'zod';
import type { RecordOf } from '../records/row';
import { calendarDate, email, line, note, phone } from '../validation/fields';
import { notInFuture, type Declaration } from './declaration';

export const sexes = ['f', 'm', 'other'] as const;

const schema = z.object({
  name: line(50),
  reading: line(100).optional(),
  phone: phone.optional(),
  email: email.optional(),
  birthDate: calendarDate.optional(),
  sex: z.enum(sexes).optional(),
  heightCm: z.number().min(50).max(250).optional(),
  goals: note.optional(),
  cautions: note.optional(),
  conditions: z.array(line(50)).max(50).optional(),
  archived: z.boolean().default(false),
});

export type MemberFields = z.infer<typeof schema>;
export type Member = RecordOf<'members'>;

export const members: Declaration<MemberFields> = { schema, check: notInFuture('birthDate') };
