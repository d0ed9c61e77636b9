import type { ClassFields, ClassType } from '../kinds/classes';
import { MINUTE_MS } from '../time/calendar';

export type Slot = Pick<ClassFields, 'startAt' | 'durationMin'>;

export const startOf = ({ startAt }: Slot): number => Date.parse(startAt);

export const endOf = (slot: Slot): number => startOf(slot) + slot.durationMin * MINUTE_MS;

/** Back to back is no overlap. */
export const overlaps = (a: Slot, b: Slot): boolean => startOf(a) < endOf(b) && startOf(b) < endOf(a);

export const conflictsWith = <T extends ClassFields>(slot: Slot, others: readonly T[]): T[] =>
  others.filter((other) => other.status !== 'cancelled' && overlaps(slot, other));

/** Still to be taught, or being taught now. */
export const isUpcoming = (lesson: Slot & Pick<ClassFields, 'status'>, now: number): boolean =>
  lesson.status === 'scheduled' && endOf(lesson) > now;

export const typeForAttendees = (count: number): ClassType => (count > 2 ? 'group' : count === 2 ? 'duet' : 'private');
