import { isUpcoming, listRecords, type Class, type DeviceReader, type Feedback } from '@pilates/core';

export type HistoryEntry = Class & { feedback: Feedback | undefined };

/** A member's classes, newest first, without those still to come. */
export async function readHistory(reader: DeviceReader, memberId: string): Promise<HistoryEntry[]> {
  const [classes, written] = await Promise.all([
    listRecords(reader, 'classes', { of: memberId }),
    listRecords(reader, 'class-feedback', { of: memberId }),
  ]);
  const byClass = new Map(written.map((feedback) => [feedback.classId, feedback]));
  return classes
    .map((lesson) => ({ ...lesson, feedback: byClass.get(lesson.id) }))
    .filter((lesson) => lesson.feedback ?? !isUpcoming(lesson, Date.now()))
    .reverse();
}
