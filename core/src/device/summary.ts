import type { Package } from '../kinds/packages';
import { isLive } from '../records/row';
import { balanceOf, usageOf, type Usage } from '../rules/balance';
import type { PackageWithBalance } from '../rules/packageChoice';
import { endOf, type Slot } from '../rules/schedule';
import type { CalendarDate } from '../time/calendar';
import { listRecords, type DeviceWriter } from './database';

export type Booking = Slot & { id: string };

/** What lists show of a member, kept so that they need not read her history. Nothing in it depends on the time. */
export interface MemberSummary {
  memberId: string;
  packages: (Package & Usage)[];
  /** Her classes that are still scheduled, earliest first. */
  bookings: Booking[];
  classCount: number;
}

export async function refreshSummary(writer: DeviceWriter, memberId: string): Promise<void> {
  const [member, packages, classes] = await Promise.all([
    writer.row('members', memberId),
    listRecords(writer, 'packages', { of: memberId }),
    listRecords(writer, 'classes', { of: memberId }),
  ]);
  if (!isLive(member)) return writer.removeEntry('summaries', memberId);
  return writer.putEntry('summaries', memberId, {
    memberId,
    packages: packages.map((each) => ({ ...each, ...usageOf(each.id, classes) })),
    bookings: classes
      .filter(({ status }) => status === 'scheduled')
      .map(({ id, startAt, durationMin }) => ({ id, startAt, durationMin })),
    classCount: classes.length,
  });
}

export const balancesOf = (summary: MemberSummary | undefined, today: CalendarDate): PackageWithBalance[] =>
  summary?.packages.map((each) => ({ ...each, ...balanceOf(each, each, today) })) ?? [];

export const upcomingBookings = (summary: MemberSummary | undefined, now: number): Booking[] =>
  summary?.bookings.filter((booking) => endOf(booking) > now) ?? [];
