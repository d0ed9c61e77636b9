import { MINUTE_MS } from '../time/calendar';
import { nextReminders, reminderTime } from './reminders';

const NOW = Date.parse('2027-01-06T00:00:00Z');
const after = (minutes) => NOW + minutes * MINUTE_MS;
const startingIn = (minutes, status = 'scheduled') => ({ status, startAt: new Date(after(minutes)).toISOString() });

test('a reminder rings ahead of the class, or at its start', () => {
  expect([30, 0].map((lead) => reminderTime(startingIn(60), lead, NOW))).toEqual([after(30), after(60)]);
});

test('none rings in the past or for a cancelled class', () => {
  expect(nextReminders([startingIn(20), startingIn(60, 'cancelled')], 30, NOW)).toEqual([]);
});

test('only the soonest 25 are kept', () => {
  const classes = Array.from({ length: 40 }, (_, index) => startingIn(40 - index));
  const soonest = Array.from({ length: 25 }, (_, index) => after(index + 1));
  expect(nextReminders(classes, 0, NOW).map(({ at }) => at)).toEqual(soonest);
});
