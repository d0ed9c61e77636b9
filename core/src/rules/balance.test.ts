import fc from 'fast-check';
import { classStatuses } from '../kinds/classes';
import { balanceOf, daysHeld, isUsableOn, usageOf } from './balance';
import { moveExcess, sessionsLeft, usableOn } from './packageChoice';

const TODAY = '2027-01-20';
const day = (number) => `2027-01-${String(number).padStart(2, '0')}`;
const lesson = (status, attendee = {}) => ({ status, attendees: [{ memberId: 'hana', packageId: 'a', ...attendee }] });
const packageOf = (id, fields, classes = []) => {
  const terms = { id, total: 10, startDate: day(1), adjustments: [], holds: [], ...fields };
  return { ...terms, ...balanceOf(terms, usageOf(id, classes), TODAY) };
};

test('taught classes, no-shows and absences are charged unless waived', () => {
  const classes = [
    ...classStatuses.map((status) => lesson(status)),
    lesson('completed', { absence: 'lateCancel' }),
    lesson('completed', { absence: 'noShow', waived: true }),
    lesson('completed', { packageId: 'b' }),
  ];
  expect(packageOf('a', {}, classes)).toMatchObject({ used: 3, booked: 1, remaining: 7 });
});

test('adjustments are added to what remains', () => {
  expect(packageOf('a', { total: 20, adjustments: [{ sessions: -13 }, { sessions: 1 }] }).remaining).toBe(8);
});

test('a hold moves the expiry, and the last day is valid', () => {
  const held = packageOf('a', { expiresOn: day(10), holds: [{ from: day(3), to: day(5) }] });
  expect([isUsableOn(held, day(13)), isUsableOn(held, day(14))]).toEqual([true, false]);
});

test('holds cover each of their days once, and open ones run until today', () => {
  const date = fc.integer({ min: 1, max: 31 }).map(day);
  const holds = fc.array(fc.record({ from: date, to: date }, { requiredKeys: ['from'] }));
  const month = Array.from({ length: 31 }, (_, index) => day(index + 1));
  const property = fc.property(holds, (all) => {
    const covered = month.filter((each) => all.some(({ from, to = TODAY }) => from <= each && each <= to));
    expect(daysHeld(all, TODAY)).toBe(covered.length);
  });
  fc.assert(property, { seed: 1 });
});

test('the counts add up and are never negative', () => {
  const statuses = fc.array(fc.constantFrom(...classStatuses), { maxLength: 30, size: 'max' });
  const property = fc.property(statuses, fc.integer({ min: 1, max: 15 }), (all, total) => {
    const classes = all.map((status) => lesson(status));
    const { used, remaining, excess } = packageOf('a', { total }, classes);
    expect(used).toBe(all.filter((status) => ['completed', 'noShow'].includes(status)).length);
    expect(used + remaining - excess).toBe(total);
    expect(Math.min(remaining, excess)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test('usable packages are summed, and the first to expire comes first', () => {
  const all = [packageOf('a', {}), packageOf('b', { expiresOn: day(25) }), packageOf('c', { expiresOn: day(19) })];
  expect(usableOn(all, TODAY).map(({ id }) => id)).toEqual(['b', 'a']);
  expect(sessionsLeft(all, TODAY)).toBe(20);
});

describe('moving the excess', () => {
  const classes = [4, 2, 3, 1].map((id) => ({ ...lesson('completed'), id, startAt: `${day(id)}T16:00:00.000Z` }));
  const overdrawn = packageOf('a', { total: 2 }, classes);
  const move = (next) => moveExcess(overdrawn, [overdrawn, packageOf('b', next)], classes, 'Asia/Seoul');

  test('relinks the latest classes', () => {
    const fields = { attendees: [{ memberId: 'hana', packageId: 'b' }] };
    expect(move({}).changes).toMatchObject([3, 4].map((id) => ({ id, fields })));
  });

  test('stops at what the next package can take, by local date', () => {
    expect(move({ total: 1 }).changes).toMatchObject([{ id: 3 }]);
    expect(move({ expiresOn: day(4) }).changes).toMatchObject([{ id: 3 }]);
    expect(move({ expiresOn: day(3) })).toBeUndefined();
  });
});
