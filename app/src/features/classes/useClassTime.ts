import { localDate, type Slot } from '@pilates/core';
import { useFormat, type DateStyle } from '../../i18n/useFormat';

/** Words for when a class starts. */
export function useClassTime(style: DateStyle = 'withWeekday'): (slot: Slot) => string {
  const format = useFormat();
  return ({ startAt }) => `${format.date(localDate(startAt), style)} ${format.time(startAt)}`;
}
