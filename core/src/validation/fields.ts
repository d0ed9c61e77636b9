import * as z from 'zod';
import { newId } from '../ids';
import { sanitizeRichText } from '../rules/richText';
import { reportAs } from './problems';

const MAX_NOTE_LENGTH = 5000;
const MAX_RICH_TEXT_LENGTH = 50_000;

// Outside these years a date is a slip of the finger, and inside them dates sort as text.
const inLivingMemory = (date: string): boolean => date >= '1900' && date < '2200';

export const id = z.guid().toLowerCase();

export const itemId = id.default(newId);

export const line = (max: number): z.ZodString => z.string().trim().normalize('NFC').min(1).max(max);

export const note = z.string().trim().max(MAX_NOTE_LENGTH);

export const richText = z.string().max(MAX_RICH_TEXT_LENGTH, { abort: true }).overwrite(sanitizeRichText);

export const calendarDate = z.iso.date({ abort: true }).refine(inLivingMemory, reportAs('date'));

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inLivingMemory, { ...reportAs('date'), abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const clockTime = z.iso.time({ precision: -1 });

export const email = z.string().normalize('NFKC').trim().max(254).pipe(z.email());

export const phone = z
  .string()
  .normalize('NFKC')
  // A Japanese keyboard types the long vowel mark, or another dash, for a hyphen.
  .overwrite((value) => value.replace(/[ー‐-―−]/g, '-').trim())
  .max(30)
  .refine((value) => /^\+?[\d\s().-]*\d[\d\s().-]*$/.test(value), reportAs('phone'));

/** A list whose items are told apart by one of their fields, so that each can be edited on its own. */
export function keyedList<Item>(item: z.ZodType<Item>, key: keyof Item, max: number): z.ZodArray<z.ZodType<Item>> {
  return z
    .array(item)
    .max(max)
    .refine((items) => new Set(items.map((each) => each[key])).size === items.length, reportAs('duplicate'));
}
