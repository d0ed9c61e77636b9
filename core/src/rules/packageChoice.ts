import { sortedBy, sum } from '../collections';
import { updateOf, type Change } from '../edits/change';
import type { Class } from '../kinds/classes';
import type { Package } from '../kinds/packages';
import type { CalendarDate } from '../time/calendar';
import { dateInZone } from '../time/zones';
import { isChargedTo, isExpiredOn, isUsableOn, type Balance } from './balance';

export type PackageWithBalance = Package & Balance;

/** The packages that can pay for a class on that date, starting with the one that expires first. */
export function usableOn(packages: readonly PackageWithBalance[], date: CalendarDate): PackageWithBalance[] {
  const usable = packages.filter((each) => isUsableOn(each, date));
  return sortedBy(
    usable,
    ({ validUntil = 'never', startDate, createdAt }) => `${validUntil} ${startDate} ${createdAt}`,
  );
}

export const sessionsLeft = (packages: readonly PackageWithBalance[], today: CalendarDate): number =>
  sum(usableOn(packages, today).map(({ remaining }) => remaining));

export interface ExcessMove {
  to: PackageWithBalance;
  changes: Change[];
}

/** Moves the latest classes taught beyond a package to the next one, as many as that can take. */
export function moveExcess(
  from: PackageWithBalance,
  packages: readonly PackageWithBalance[],
  classes: readonly Class[],
  timeZone: string,
): ExcessMove | undefined {
  const charged = classes.filter((lesson) => isChargedTo(from.id, lesson));
  const beyond = sortedBy(charged, ({ startAt }) => startAt).slice(from.allowance);
  const to = beyond[0] && usableOn(packages, dateInZone(beyond[0].startAt, timeZone))[0];
  if (!to) return undefined;
  const changes = beyond
    .filter(({ startAt }) => !isExpiredOn(to, dateInZone(startAt, timeZone)))
    .slice(0, to.remaining)
    .map((lesson) =>
      updateOf('classes', lesson, {
        attendees: lesson.attendees.map((each) => (each.packageId === from.id ? { ...each, packageId: to.id } : each)),
      }),
    );
  return { to, changes };
}
