import {
  addDays,
  feedbackProgress,
  listRecords,
  localInstant,
  type CalendarDate,
  type Class,
  type DeviceReader,
  type FeedbackProgress,
} from '@pilates/core';
import { readFeedbackOf } from '../feedback/readFeedbackOf';

export type AgendaEntry = Class & { feedback: FeedbackProgress };

export async function readAgenda(reader: DeviceReader, first: CalendarDate, days: number): Promise<AgendaEntry[]> {
  const classes = await listRecords(reader, 'classes', {
    from: localInstant(first),
    to: localInstant(addDays(first, days)),
  });
  return Promise.all(
    classes.map(async (lesson) => ({
      ...lesson,
      feedback: feedbackProgress(lesson, await readFeedbackOf(reader, lesson.id)),
    })),
  );
}
