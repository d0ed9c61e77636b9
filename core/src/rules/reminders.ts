import { sortedBy } from '../collections';
import type { ClassFields } from '../kinds/classes';
import { MINUTE_MS } from '../time/calendar';
import { startOf } from './schedule';

/** Phones silently drop scheduled notifications past a limit, which is as low as 26 on some. */
export const MAX_REMINDERS = 25;

/** When the class's reminder rings, or undefined if it has none left to ring. */
export function reminderTime(lesson: ClassFields, leadMinutes: number, now: number): number | undefined {
  const at = startOf(lesson) - leadMinutes * MINUTE_MS;
  return lesson.status === 'scheduled' && at > now ? at : undefined;
}

export function nextReminders<T extends ClassFields>(
  classes: readonly T[],
  leadMinutes: number,
  now: number,
): { lesson: T; at: number }[] {
  return sortedBy(classes, ({ startAt }) => startAt)
    .flatMap((lesson) => {
      const at = reminderTime(lesson, leadMinutes, now);
      return at === undefined ? [] : [{ lesson, at }];
    })
    .slice(0, MAX_REMINDERS);
}
