import type { CalendarDate } from '@pilates/core';
import { useTranslation } from 'react-i18next';

const dateStyles = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  withWeekday: { month: 'short', day: 'numeric', weekday: 'short' },
  fullWithWeekday: { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' },
  short: { month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

export interface Format {
  date(date: CalendarDate, style?: DateStyle): string;
  /** An instant's time of day, in the device's zone. */
  time(instant: string | number): string;
  number(value: number): string;
}

const formats = new Map<string, Format>();

function formatFor(locale: string): Format {
  const dates: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const numbers = new Intl.NumberFormat(locale);
  return {
    date: (date, style = 'full') =>
      (dates[style] ??= new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' })).format(
        new Date(date),
      ),
    time(instant) {
      // A formatter keeps the zone it was built in, and she may have travelled since.
      const at = new Date(instant);
      return times.format(Date.UTC(2000, 0, 1, at.getHours(), at.getMinutes()));
    },
    number: (value) => numbers.format(value),
  };
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const format = formats.get(language) ?? formatFor(language);
  formats.set(language, format);
  return format;
}
