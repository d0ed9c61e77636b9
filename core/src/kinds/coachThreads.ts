import * as z from 'zod';
import { id, instant, itemId, keyedList, note } from '../validation/fields';
import { ofMember, type Declaration } from './declaration';

const message = z.object({ id: itemId, role: z.enum(['user', 'assistant']), text: note, at: instant });

const schema = z.object({ memberId: id.optional(), messages: keyedList(message, 'id', 200).default([]) });

export type CoachThreadFields = z.infer<typeof schema>;

export const coachThreads: Declaration<CoachThreadFields> = {
  schema,
  lists: { messages: 'id' },
  references: [ofMember],
};
