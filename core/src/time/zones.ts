import type { CalendarDate } from './calendar';

// A formatter costs far more to build than to use. Zone names ignore case, which would let keys multiply.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export function dateInZone(time: string | number, timeZone: string): CalendarDate {
  const [month, day, year] = formatterFor(timeZone).format(new Date(time)).split('/');
  return `${year}-${month}-${day}`;
}
