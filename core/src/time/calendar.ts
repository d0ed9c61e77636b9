/** `YYYY-MM-DD`: a day on the calendar, the same in every time zone. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (time: number): string => new Date(time).toISOString();

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay();

export const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, -((weekdayOf(date) + 6) % 7));

export function ageOn(date: CalendarDate, birthDate: CalendarDate): number {
  const birthdayIsAhead = date.slice(5) < birthDate.slice(5);
  return Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4)) - Number(birthdayIsAhead);
}
