import type { CalendarDate } from './calendar';

// Conversions in the time zone of whatever runs them, which in the app is the device's.

/** `HH:mm`. */
export type ClockTime = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function localDate(time: string | number | Date): CalendarDate {
  const at = new Date(time);
  return `${at.getFullYear()}-${twoDigits(at.getMonth() + 1)}-${twoDigits(at.getDate())}`;
}

export function localTime(time: string | number | Date): ClockTime {
  const at = new Date(time);
  return `${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`;
}

export const localInstant = (date: CalendarDate, time: ClockTime = '00:00'): string =>
  new Date(`${date}T${time}:00`).toISOString();
