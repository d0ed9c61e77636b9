import { decide, isLive, locales, Overlay, overlaps } from '@pilates/core';
import { sampleEdits } from './sampleEdits';

const nothingStored = { row: async () => undefined, referring: async () => [] };

test.each(locales)('the %s sample obeys every rule and books no two classes at once', async (locale) => {
  const records = new Overlay(nothingStored);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const { at, changes } of sampleEdits({ members: 35, weeks: 2 }, locale, Date.UTC(2027, 0, 6, 3))) {
    records.write((await decide(changes, records, { at, timeZone, queued: false })).writes);
  }
  const ofKind = (kind) =>
    records.writes
      .filter(isLive)
      .filter((row) => row.kind === kind)
      .map(({ fields }) => fields);
  const classes = ofKind('classes');
  expect(ofKind('members')).toHaveLength(35);
  expect(classes).toHaveLength(5 * 28);
  expect(classes.filter((a) => classes.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
});
