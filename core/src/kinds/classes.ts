import * as z from 'zod';
import { groupBy } from '../collections';
import { Refusal } from '../errors';
import type { RecordOf } from '../records/row';
import { findRecord, recordsReferring } from '../records/source';
import { balanceOf, isUsableOn, usageOf } from '../rules/balance';
import { refusalOfMove } from '../rules/classStatus';
import { feedbackProgress } from '../rules/feedback';
import { toInstant } from '../time/calendar';
import { dateInZone } from '../time/zones';
import { id, instant, keyedList } from '../validation/fields';
import type { Declaration, Proposal } from './declaration';

export const MAX_ATTENDEES = 4;
export const classTypes = ['private', 'duet', 'group'] as const;
export const equipmentKinds = ['mat', 'reformer', 'cadillac', 'chair', 'barrel', 'other'] as const;
export const classStatuses = ['scheduled', 'completed', 'noShow', 'cancelled'] as const;

const attendee = z.object({
  memberId: id,
  packageId: id.optional(),
  absence: z.enum(['noShow', 'lateCancel']).optional(),
  waived: z.boolean().optional(),
});

const schema = z.object({
  attendees: keyedList(attendee, 'memberId', MAX_ATTENDEES).min(1),
  startAt: instant,
  durationMin: z.int().min(15).max(180).default(50),
  type: z.enum(classTypes).default('private'),
  equipment: z
    .array(z.enum(equipmentKinds))
    .overwrite((chosen) => equipmentKinds.filter((kind) => chosen.includes(kind)))
    .default([]),
  status: z.enum(classStatuses).default('scheduled'),
  statusSetAt: instant.optional(),
});

export type Attendee = z.infer<typeof attendee>;
export type ClassFields = z.infer<typeof schema>;
export type ClassStatus = ClassFields['status'];
export type ClassType = ClassFields['type'];
export type Equipment = (typeof equipmentKinds)[number];
export type Class = RecordOf<'classes'>;

function checkStatusMove({ before, after, changedUnseen, context }: Proposal<ClassFields>): void {
  if (!before || before.status === after.status) return;
  // Her device judged the move against the status she saw, and that stands.
  if (changedUnseen('status') && before.status !== 'cancelled') return;
  const code = refusalOfMove(before, after.status, context.at);
  if (code) throw new Refusal(code);
}

async function checkPackageLinks({ id, before, after, records, context }: Proposal<ClassFields>): Promise<void> {
  const dateOf = (time: string | number): string => dateInZone(time, context.timeZone);
  for (const [index, { memberId, packageId }] of after.attendees.entries()) {
    const wasLinked = before?.attendees.some((was) => was.memberId === memberId && was.packageId === packageId);
    if (!packageId || (wasLinked && dateOf(before?.startAt ?? '') === dateOf(after.startAt))) continue;
    const linked = await findRecord(records, 'packages', packageId);
    if (!linked) continue;
    if (linked.memberId !== memberId) throw new Refusal('packageOfOtherMember');
    // A link made offline is kept, and shows as excess.
    if (context.queued) continue;
    const others = (await recordsReferring(records, 'classes', [packageId])).filter((other) => other.id !== id);
    if (!isUsableOn(balanceOf(linked, usageOf(packageId, others), dateOf(context.at)), dateOf(after.startAt))) {
      throw new Refusal('packageBlocked', { [`attendees.${index}.packageId`]: { code: 'packageBlocked' } });
    }
  }
}

export const classes: Declaration<ClassFields> = {
  schema,
  lists: { attendees: 'memberId' },
  references: [
    { list: 'attendees', field: 'memberId', to: 'members', owner: true },
    { list: 'attendees', field: 'packageId', to: 'packages' },
  ],
  managed: ['statusSetAt'],
  final: { status: 'cancelled' },
  sortKey: ({ startAt }) => startAt,
  check(proposal) {
    checkStatusMove(proposal);
    return checkPackageLinks(proposal);
  },
  settle: ({ before, after, context }) =>
    after.status === (before?.status ?? 'scheduled') ? after : { ...after, statusSetAt: toInstant(context.at) },
  derived: {
    schema: z.object({ feedbackDone: z.boolean() }),
    async compute(records, source) {
      const ids = records.map((record) => record.id);
      const byClass = groupBy(await recordsReferring(source, 'class-feedback', ids), ({ classId }) => classId);
      return records.map((record) => ({ feedbackDone: feedbackProgress(record, byClass.get(record.id) ?? []).done }));
    },
  },
};
