import { sortedBy, sum } from '../collections';
import type { Attendee, ClassFields } from '../kinds/classes';
import type { Hold, PackageFields } from '../kinds/packages';
import { addDays, daysBetween, type CalendarDate } from '../time/calendar';

type Attendance = Pick<ClassFields, 'attendees' | 'status'>;

export interface Usage {
  used: number;
  /** Linked classes that are still to be taught. */
  booked: number;
}

export interface Balance extends Usage {
  /** The total with its adjustments. */
  allowance: number;
  remaining: number;
  /** Sessions taught beyond the allowance. */
  excess: number;
  /** The last valid day, once holds have moved the expiry. */
  validUntil: CalendarDate | undefined;
}

const drawsOn = (packageId: string, { attendees }: Attendance): boolean =>
  attendees.some((attendee: Attendee) => attendee.packageId === packageId && !attendee.waived);

/** An absent attendee is charged like one who came, unless she is waived. */
export const isChargedTo = (packageId: string, lesson: Attendance): boolean =>
  (lesson.status === 'completed' || lesson.status === 'noShow') && drawsOn(packageId, lesson);

/** Always recounted from the classes, so that no order of edits can make it drift. */
export function usageOf(packageId: string, classes: readonly Attendance[]): Usage {
  return {
    used: classes.filter((lesson) => isChargedTo(packageId, lesson)).length,
    booked: classes.filter((lesson) => lesson.status === 'scheduled' && drawsOn(packageId, lesson)).length,
  };
}

/** Both ends of a hold count, one with no end runs until today, and a day in two holds counts once. */
export function daysHeld(holds: readonly Hold[], today: CalendarDate): number {
  let days = 0;
  let firstUncounted = '';
  for (const { from, to = today } of sortedBy(holds, (hold) => hold.from)) {
    const start = from > firstUncounted ? from : firstUncounted;
    if (to < start) continue;
    days += daysBetween(start, to) + 1;
    firstUncounted = addDays(to, 1);
  }
  return days;
}

export function balanceOf(terms: PackageFields, { used, booked }: Usage, today: CalendarDate): Balance {
  const allowance = Math.max(0, terms.total + sum(terms.adjustments.map(({ sessions }) => sessions)));
  return {
    allowance,
    used,
    booked,
    remaining: Math.max(0, allowance - used),
    excess: Math.max(0, used - allowance),
    validUntil: terms.expiresOn && addDays(terms.expiresOn, daysHeld(terms.holds, today)),
  };
}

export const isExpiredOn = ({ validUntil }: Balance, date: CalendarDate): boolean =>
  validUntil !== undefined && date > validUntil;

export const isUsableOn = (balance: Balance, date: CalendarDate): boolean =>
  balance.remaining > 0 && !isExpiredOn(balance, date);

/** Whether one more booking would be more than the sessions that remain. */
export const isBookedOut = ({ booked, remaining }: Balance): boolean => booked >= remaining;
