import * as z from 'zod';
import type { RecordOf } from '../records/row';
import { isTimeZone } from '../time/zones';
import { line } from '../validation/fields';
import type { Declaration } from './declaration';

export const locales = ['ko', 'ja', 'en'] as const;
export const reminderLeadTimes = [0, 10, 30, 60] as const;

export const timeZone = z.string().max(64, { abort: true }).refine(isTimeZone);

export const settingsSchema = z.object({
  displayName: line(50).optional(),
  locale: z.enum(locales).default('en'),
  reminderMinutes: z.literal(reminderLeadTimes).default(30),
  // Korea and Japan share one clock, so this is right for both until a device says otherwise.
  timeZone: timeZone.default('Asia/Seoul'),
});

export type Locale = (typeof locales)[number];
export type SettingsFields = z.infer<typeof settingsSchema>;
export type Settings = RecordOf<'settings'>;

/** One record per account, made at sign-up. Its id is the instructor's. */
export const settings: Declaration<SettingsFields> = {
  schema: settingsSchema,
  operations: ['update'],
  quiet: ['timeZone'],
};
