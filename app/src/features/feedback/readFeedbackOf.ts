import { listRecords, type DeviceReader, type Feedback } from '@pilates/core';

export const readFeedbackOf = (reader: DeviceReader, classId: string): Promise<Feedback[]> =>
  listRecords(reader, 'class-feedback', { of: classId });
