import * as z from 'zod';
import type { RecordOf } from '../records/row';
import { recordsReferring } from '../records/source';
import { balanceOf, usageOf } from '../rules/balance';
import { calendarDate, id, itemId, keyedList, line } from '../validation/fields';
import { reportAs } from '../validation/problems';
import { ofMember, type Declaration } from './declaration';

const MAX_SESSIONS = 200;

const adjustment = z.object({
  id: itemId,
  date: calendarDate,
  sessions: z.int().min(-MAX_SESSIONS).max(MAX_SESSIONS),
  reason: line(200),
});

const hold = z
  .object({ id: itemId, from: calendarDate, to: calendarDate.optional() })
  .refine(({ from, to }) => to === undefined || to >= from, reportAs('beforeStart', 'to'));

const schema = z
  .object({
    memberId: id,
    total: z.int().min(1).max(MAX_SESSIONS),
    startDate: calendarDate,
    expiresOn: calendarDate.optional(),
    adjustments: keyedList(adjustment, 'id', 100).default([]),
    holds: keyedList(hold, 'id', 100).default([]),
  })
  .refine(({ startDate, expiresOn }) => !expiresOn || expiresOn >= startDate, reportAs('beforeStart', 'expiresOn'));

export type Hold = z.infer<typeof hold>;
export type PackageFields = z.infer<typeof schema>;
export type Package = RecordOf<'packages'>;

export const packages: Declaration<PackageFields> = {
  schema,
  lists: { adjustments: 'id', holds: 'id' },
  references: [ofMember],
  fixed: ['memberId'],
  sortKey: ({ startDate, createdAt }) => `${startDate} ${createdAt}`,
  derived: {
    schema: z.object({
      used: z.int(),
      booked: z.int(),
      remaining: z.int(),
      excess: z.int(),
      validUntil: calendarDate.optional(),
    }),
    async compute(records, source, readToday) {
      const today = await readToday();
      const ids = records.map((record) => record.id);
      const classes = await recordsReferring(source, 'classes', ids);
      return records.map((record) => {
        const { used, booked, remaining, excess, validUntil } = balanceOf(record, usageOf(record.id, classes), today);
        return { used, booked, remaining, excess, validUntil };
      });
    },
  },
};
