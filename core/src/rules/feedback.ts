import type { ClassFields } from '../kinds/classes';
import type { FeedbackFields } from '../kinds/classFeedback';

export interface FeedbackProgress {
  written: number;
  expected: number;
  /** Attendees who came and have no feedback yet. */
  awaiting: string[];
  done: boolean;
}

export function feedbackProgress(
  { attendees }: Pick<ClassFields, 'attendees'>,
  feedback: readonly Pick<FeedbackFields, 'memberId'>[],
): FeedbackProgress {
  const came = attendees.filter(({ absence }) => !absence).map(({ memberId }) => memberId);
  const awaiting = came.filter((id) => !feedback.some(({ memberId }) => memberId === id));
  return {
    written: came.length - awaiting.length,
    expected: came.length,
    awaiting,
    done: feedback.length > 0 && awaiting.length === 0,
  };
}
