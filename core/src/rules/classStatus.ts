import type { ClassFields, ClassStatus } from '../kinds/classes';
import { DAY_MS } from '../time/calendar';
import { endOf } from './schedule';

const REVERT_WINDOW_MS = DAY_MS;

type Standing = Pick<ClassFields, 'status' | 'statusSetAt'>;

/** Why the class cannot take that status at that moment, if it cannot. */
export function refusalOfMove(
  { status, statusSetAt }: Standing,
  to: ClassStatus,
  at: number,
): 'classCancelled' | 'statusMove' | 'revertTooLate' | undefined {
  if (status === 'cancelled') return 'classCancelled';
  if ((status === 'scheduled') === (to === 'scheduled')) return 'statusMove';
  if (to === 'scheduled' && at - Date.parse(statusSetAt ?? '') > REVERT_WINDOW_MS) return 'revertTooLate';
  return undefined;
}

export const canMove = (lesson: Standing, to: ClassStatus, at: number): boolean => !refusalOfMove(lesson, to, at);

/** Finished only offers feedback. Nothing is ever charged by the clock alone. */
export const isFinished = (lesson: ClassFields, now: number): boolean =>
  lesson.status === 'completed' || (lesson.status === 'scheduled' && endOf(lesson) <= now);
