import { startServer } from '../../../test/server';

const date = '2027-01-06';
const startAt = '2027-01-06T01:00:00.000Z';
let api, her, stranger, memberId;

beforeAll(async () => {
  api = await startServer();
  stranger = await api.signUp();
});
beforeEach(async () => {
  her = await api.signUp();
  memberId = (await her.create('members', { name: 'Hana', heightCm: 160 })).id;
});
afterAll(() => api.close());

const read = async (path) => (await her.call('GET', path)).body;
const book = (fields) => her.create('classes', { attendees: [{ memberId }], startAt, ...fields });
const sell = (fields) => her.create('packages', { memberId, total: 1, startDate: date, ...fields });

describe.each([
  ['members', () => ({ name: 'Yuna' }), { goals: 'Posture' }],
  ['classes', () => ({ attendees: [{ memberId }], startAt }), { durationMin: 60 }],
  ['packages', () => ({ memberId, total: 10, startDate: date }), { total: 20 }],
  ['posture-assessments', () => ({ memberId, date }), { note: 'Better' }],
  ['body-compositions', () => ({ memberId, date, weightKg: 48 }), { weightKg: 49 }],
  ['meals', () => ({ memberId, date, type: 'lunch', time: '12:00' }), { time: '13:00' }],
  ['diet-feedback', () => ({ memberId, date, text: 'Good', model: 'local' }), { text: 'Fine' }],
  ['class-feedback', async () => ({ memberId, classId: (await book()).id, rating: 4 }), { rating: 5 }],
  ['private-notes', () => ({ memberId, body: '<p>Knee</p>' }), { body: '<p>Hip</p>' }],
  ['coach-threads', () => ({ memberId }), { messages: [] }],
])('%s', (kind, sample, patch) => {
  let fields, record, path;

  beforeEach(async () => {
    fields = await sample();
    record = await her.create(kind, fields);
    path = `/${kind}/${record.id}`;
  });

  test('are created, listed, changed and deleted', async () => {
    expect((await read(`/${kind}`)).items).toContainEqual(record);
    expect((await her.call('PATCH', path, patch)).status).toBe(200);
    expect(await read(path)).toMatchObject({ ...fields, ...patch });
    expect((await her.call('DELETE', path)).status).toBe(204);
    expect((await her.call('GET', path)).status).toBe(404);
  });

  test('are hidden from everyone else', async () => {
    expect((await api.call('GET', path)).status).toBe(401);
    expect((await stranger.call('GET', path)).status).toBe(404);
    expect((await stranger.call('PATCH', path, patch)).status).toBe(404);
    expect((await stranger.call('DELETE', path)).status).toBe(404);
    expect((await stranger.call('GET', `/${kind}`)).body.items).toEqual([]);
    expect(await read(path)).toEqual(record);
  });

  if (kind !== 'members') {
    test('belong to their member', async () => {
      expect((await stranger.call('POST', `/${kind}`, fields)).status).toBe(404);
      await her.call('DELETE', `/members/${memberId}`);
      expect((await read(`/${kind}`)).items).toEqual([]);
    });
  }
});

test('classes are paged in order of their start', async () => {
  const starts = [1, 2, 3].map((hour) => `${date}T0${hour}:00:00.000Z`);
  for (const start of starts.toReversed()) await book({ startAt: start });
  const first = await read('/classes?limit=2');
  const second = await read(`/classes?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((each) => each.startAt)).toEqual(starts);
  expect(second.nextCursor).toBeNull();
  expect((await read(`/classes?from=${starts[1]}`)).items).toHaveLength(2);
});

test.each([
  [{ weightKg: 19 }, { weightKg: { code: 'tooSmall', limit: 20 } }],
  [{ weightKg: undefined }, { weightKg: { code: 'required' } }],
  [{ date: '2027-01-07' }, { date: { code: 'future' } }],
  [{ date: '2026-02-30' }, { date: { code: 'date' } }],
])('a measurement with %o is refused', async (wrong, fields) => {
  const reply = await her.call('POST', '/body-compositions', { memberId, date, weightKg: 48, ...wrong });
  expect(reply).toMatchObject({ status: 400, body: { fields } });
});

test('BMI follows a corrected height', async () => {
  const { id, bmi } = await her.create('body-compositions', { memberId, date, weightKg: 48 });
  await her.call('PATCH', `/members/${memberId}`, { heightCm: 150 });
  expect([bmi, (await read(`/body-compositions/${id}`)).bmi]).toEqual([18.8, 21.3]);
});

test('a used-up package blocks new links, but not edits to its last class', async () => {
  const attendees = [{ memberId, packageId: (await sell()).id }];
  const last = await book({ attendees, status: 'completed' });
  expect((await her.call('POST', '/classes', { attendees, startAt })).body.code).toBe('packageBlocked');
  expect((await her.call('PATCH', `/classes/${last.id}`, { startAt: '2027-01-07T01:00:00Z' })).status).toBe(200);
});

test('a package expires at midnight in her time zone', async () => {
  const attendees = [{ memberId, packageId: (await sell({ expiresOn: date })).id }];
  const { id } = await book({ attendees, startAt: `${date}T14:59:00Z` });
  expect((await her.call('PATCH', `/classes/${id}`, { startAt: `${date}T15:00:00Z` })).body.code).toBe(
    'packageBlocked',
  );
});

test('deleting one of a duet leaves her partner’s class and count', async () => {
  const partner = { memberId: (await her.create('members', { name: 'Yuna' })).id };
  partner.packageId = (await sell(partner)).id;
  const { id } = await book({ attendees: [{ memberId }, partner], status: 'completed' });
  await her.call('DELETE', `/members/${memberId}`);
  expect((await read(`/classes/${id}`)).attendees).toEqual([partner]);
  expect((await read(`/packages/${partner.packageId}`)).used).toBe(1);
});

test('deleting a package unlinks its classes', async () => {
  const { id: packageId } = await sell();
  const { id } = await book({ attendees: [{ memberId, packageId }] });
  await her.call('DELETE', `/packages/${packageId}`);
  expect((await read(`/classes/${id}`)).attendees).toEqual([{ memberId }]);
});
