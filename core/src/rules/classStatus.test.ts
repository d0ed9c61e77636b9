import fc from 'fast-check';
import { classStatuses } from '../kinds/classes';
import { DAY_MS } from '../time/calendar';
import { canMove, refusalOfMove } from './classStatus';

const statusSetAt = '2027-01-06T00:00:00.000Z';
const setAt = Date.parse(statusSetAt);

test('a revert is possible for exactly 24 hours', () => {
  const taught = { status: 'completed', statusSetAt };
  expect(refusalOfMove(taught, 'scheduled', setAt + DAY_MS)).toBeUndefined();
  expect(refusalOfMove(taught, 'scheduled', setAt + DAY_MS + 1)).toBe('revertTooLate');
});

test('only the listed moves are allowed', () => {
  const status = fc.constantFrom(...classStatuses);
  const property = fc.property(status, status, fc.nat(2 * DAY_MS), (from, to, elapsed) => {
    const revert = elapsed <= DAY_MS ? ['scheduled'] : [];
    const moves = { scheduled: ['completed', 'noShow', 'cancelled'], completed: revert, noShow: revert, cancelled: [] };
    expect(canMove({ status: from, statusSetAt }, to, setAt + elapsed)).toBe(moves[from].includes(to));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
