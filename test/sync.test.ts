import { canRestore, createOf, DAY_MS, feedbackIdOf, MINUTE_MS, newId, restoreOther, Unreachable } from '@pilates/core';
import { PULL_PAGE_SIZE } from '../server/src/sync/pull';
import { converge, openStudio, type Device, type Studio } from './devices';

const startAt = '2026-03-02T00:00:00.000Z';

let studio: Studio;
let phone: Device;
let tablet: Device;
let hana: string;
let yui: string;
let lastSession: string;
let duet: string;

const aMinuteLater = () => (studio.time.now += MINUTE_MS);
const attendeesOn = async (device: Device) => (await device.record('classes', duet)).attendees;

async function changeAttendee(device: Device, memberId: string, values: object) {
  const attendees = (await attendeesOn(device)).map((one) => (one.memberId === memberId ? { ...one, ...values } : one));
  await device.update('classes', duet, { attendees });
}

async function onlyNotice() {
  const notices = await phone.list('conflict-notices');
  expect(notices).toHaveLength(1);
  return notices[0];
}

beforeEach(async () => {
  studio = await openStudio();
  phone = await studio.addDevice();
  tablet = await studio.addDevice();
  hana = await phone.create('members', { name: 'Hana' });
  yui = await phone.create('members', { name: 'Yui' });
  lastSession = await phone.create('packages', { memberId: hana, total: 1, startDate: '2026-03-01' });
  duet = await phone.create('classes', {
    startAt,
    attendees: [{ memberId: hana, packageId: lastSession }, { memberId: yui }],
  });
  await converge(phone, tablet);
  aMinuteLater();
});
afterEach(() => studio.close());

describe('sending', () => {
  test('offline edits show at once, and reach the other device days later', async () => {
    await phone.update('classes', duet, { status: 'completed' });
    await phone.update('members', hana, { goals: 'Posture' });
    await phone.update('members', hana, { goals: 'Balance' });
    expect(await phone.balances(hana)).toMatchObject([{ used: 1, remaining: 0 }]);
    studio.time.now += 3 * DAY_MS;
    await converge(phone, tablet);
    expect(await tablet.balances(hana)).toMatchObject([{ used: 1, remaining: 0 }]);
    expect(await tablet.record('members', hana)).toMatchObject({ goals: 'Balance' });
    expect(await tablet.list('conflict-notices')).toEqual([]);
  });

  test('a retry after a lost reply does not undo what came next', async () => {
    await phone.update('members', hana, { goals: 'Posture' });
    phone.faults.losesReplyTo = /push/;
    await expect(phone.sync()).rejects.toThrow(Unreachable);
    expect(await phone.shelf('outbox')).toHaveLength(1);
    await tablet.sync();
    await tablet.update('members', hana, { goals: 'Balance' });
    phone.faults.losesReplyTo = undefined;
    await converge(tablet, phone);
    expect(await phone.record('members', hana)).toMatchObject({ goals: 'Balance' });
    expect(await phone.list('conflict-notices')).toEqual([]);
  });

  test('a refused edit is set aside and does not block the next', async () => {
    await tablet.remove('classes', duet);
    await phone.update('classes', duet, { durationMin: 80 });
    await phone.update('members', yui, { goals: 'Balance' });
    await converge(tablet, phone);
    expect(await tablet.record('members', yui)).toMatchObject({ goals: 'Balance' });
    const refused = await phone.shelf('refused');
    expect(refused).toMatchObject([{ error: { code: 'recordDeleted' }, changes: [{ fields: { durationMin: 80 } }] }]);
    await phone.store.discardRefused(refused[0].id);
    expect(await phone.shelf('refused')).toEqual([]);
  });
});

describe.each(['phone', 'tablet'])('when the %s syncs first', (firstToSync) => {
  const syncBoth = () => (firstToSync === 'phone' ? converge(phone, tablet) : converge(tablet, phone));

  test('the later value of a field wins, and its notice restores the other', async () => {
    await phone.update('members', hana, { goals: 'Posture', cautions: 'Knee' });
    aMinuteLater();
    await tablet.update('members', hana, { goals: 'Balance', heightCm: 160 });
    await syncBoth();
    const member = await phone.record('members', hana);
    expect(member).toMatchObject({ goals: 'Balance', cautions: 'Knee', heightCm: 160 });
    const notice = await onlyNotice();
    expect(notice).toMatchObject({ recordId: hana, field: 'goals', kept: 'Balance', other: 'Posture' });

    await phone.store.save(restoreOther(notice, member));
    await syncBoth();
    expect(await tablet.record('members', hana)).toMatchObject({ goals: 'Posture' });
    expect(await tablet.list('conflict-notices')).toEqual([]);
  });

  test('each list item is settled on its own', async () => {
    await changeAttendee(phone, hana, { waived: true });
    await changeAttendee(phone, yui, { absence: 'noShow' });
    aMinuteLater();
    await changeAttendee(tablet, yui, { absence: 'lateCancel' });
    await syncBoth();
    expect(await attendeesOn(phone)).toMatchObject([{ waived: true }, { absence: 'lateCancel' }]);
    const notice = await onlyNotice();
    expect(notice).toMatchObject({ field: 'attendees', item: yui });

    await phone.store.save(restoreOther(notice, await phone.record('classes', duet)));
    await syncBoth();
    expect(await attendeesOn(tablet)).toMatchObject([{ waived: true }, { absence: 'noShow' }]);
  });

  test('a status that lost can be restored', async () => {
    await phone.update('classes', duet, { status: 'completed' });
    aMinuteLater();
    await tablet.update('classes', duet, { status: 'noShow' });
    await syncBoth();
    const lesson = await phone.record('classes', duet);
    expect(lesson.status).toBe('noShow');
    await phone.store.save(restoreOther(await onlyNotice(), lesson));
    await syncBoth();
    expect(await tablet.record('classes', duet)).toMatchObject({ status: 'completed' });
  });

  test('a cancel beats a later completion, and the rest of that edit applies', async () => {
    await phone.update('classes', duet, { status: 'cancelled' });
    aMinuteLater();
    await tablet.update('classes', duet, { status: 'completed', durationMin: 80 });
    await syncBoth();
    const lesson = await tablet.record('classes', duet);
    expect(lesson).toMatchObject({ status: 'cancelled', durationMin: 80 });
    expect(await tablet.balances(hana)).toMatchObject([{ used: 0 }]);
    expect(canRestore(await onlyNotice(), lesson)).toBe(false);
  });

  test('a wrong clock does not decide which edit was later', async () => {
    phone.faults.clockError = 400 * DAY_MS;
    tablet.faults.clockError = -400 * DAY_MS;
    await phone.update('members', hana, { goals: 'Posture' });
    aMinuteLater();
    await tablet.update('members', hana, { goals: 'Balance' });
    aMinuteLater();
    await syncBoth();
    expect(await phone.record('members', hana)).toMatchObject({ goals: 'Balance' });
  });

  test('setting the clock back does not make a waiting edit younger', async () => {
    await phone.update('members', hana, { goals: 'Posture' });
    aMinuteLater();
    await tablet.update('members', hana, { goals: 'Balance' });
    aMinuteLater();
    phone.faults.clockError = -DAY_MS;
    await syncBoth();
    expect(await phone.record('members', hana)).toMatchObject({ goals: 'Balance' });
  });

  test('a delete beats a later edit, and a late booking gets the cascade it missed', async () => {
    await phone.remove('members', hana);
    aMinuteLater();
    await tablet.update('members', hana, { goals: 'Balance' });
    await tablet.create('classes', { startAt, attendees: [{ memberId: hana }] });
    await tablet.create('classes', { startAt, attendees: [{ memberId: hana }, { memberId: yui }] });
    await syncBoth();
    expect(await tablet.list('members')).toMatchObject([{ id: yui }]);
    expect(await tablet.list('packages')).toEqual([]);
    const withYuiAlone = { attendees: [{ memberId: yui }] };
    expect(await tablet.list('classes')).toMatchObject([withYuiAlone, withYuiAlone]);
    expect(await tablet.shelf('refused')).toEqual([]);
  });

  test('feedback written on both devices is one record and one session', async () => {
    const about = { classId: duet, memberId: hana };
    await phone.create('class-feedback', { ...about, rating: 3, homework: 'Bridges' }, feedbackIdOf(about));
    aMinuteLater();
    await tablet.create('class-feedback', { ...about, rating: 5, wentWell: 'Breath' }, feedbackIdOf(about));
    await syncBoth();
    expect(await phone.list('class-feedback')).toMatchObject([{ rating: 5, homework: 'Bridges', wentWell: 'Breath' }]);
    expect(await phone.balances(hana)).toMatchObject([{ used: 1, excess: 0 }]);
    expect(await onlyNotice()).toMatchObject({ field: 'rating', other: 3 });
  });

  test('a link made offline to a used-up package is kept and shows as excess', async () => {
    const booking = { startAt, attendees: [{ memberId: hana, packageId: lastSession }] };
    await phone.update('classes', duet, { status: 'completed' });
    await expect(phone.create('classes', booking)).rejects.toMatchObject({ code: 'packageBlocked' });
    await tablet.update('classes', await tablet.create('classes', booking), { status: 'completed' });
    await syncBoth();
    expect(await phone.balances(hana)).toMatchObject([{ used: 2, remaining: 0, excess: 1 }]);
  });
});

describe('deleting a member', () => {
  const unsent = async (device: Device) =>
    JSON.stringify([await device.shelf('outbox'), await device.shelf('refused'), await device.shelf('drafts')]);

  beforeEach(async () => {
    await phone.update('members', hana, { cautions: 'Hernia' });
    await phone.update('members', yui, { cautions: 'Knee' });
    await phone.store.keepDraft({ key: 'hers', memberIds: [hana], content: 'Hernia' });
    await phone.store.keepDraft({ key: 'partner', memberIds: [yui], content: 'Wrist' });
  });

  test('takes her out of the outbox and drafts before any sync', async () => {
    await phone.remove('members', hana);
    expect(await unsent(phone)).not.toContain('Hernia');
    expect(await phone.shelf('drafts')).toMatchObject([{ key: 'partner' }]);
    await converge(phone, tablet);
    expect(await tablet.list('members')).toMatchObject([{ id: yui, cautions: 'Knee' }]);
  });

  test('does the same on the other device', async () => {
    await tablet.remove('members', hana);
    await converge(tablet, phone);
    expect(await unsent(phone)).not.toContain('Hernia');
    expect(await phone.shelf('drafts')).toMatchObject([{ key: 'partner' }]);
  });

  test('does not bring back a partner who had left her class', async () => {
    await phone.update('classes', duet, { attendees: [{ memberId: hana }] });
    await phone.remove('members', hana);
    await converge(phone, tablet);
    expect(await tablet.list('classes')).toEqual([]);
  });

  test('does not bring that partner back when the class has since gone to someone else', async () => {
    const mina = await phone.create('members', { name: 'Mina' });
    await phone.update('classes', duet, { attendees: [{ memberId: hana }] });
    await phone.update('classes', duet, { attendees: [{ memberId: mina }] });
    await phone.remove('members', hana);
    await converge(phone, tablet);
    expect(await attendeesOn(tablet)).toEqual([{ memberId: mina }]);
  });

  test('keeps an unsent class that was hers and has since gone to someone else', async () => {
    const handedOver = await phone.create('classes', { startAt, attendees: [{ memberId: hana }] });
    await phone.update('classes', handedOver, { attendees: [{ memberId: yui }] });
    await phone.remove('members', hana);
    await converge(phone, tablet);
    expect(await tablet.record('classes', handedOver)).toMatchObject({ attendees: [{ memberId: yui }] });
  });
});

test('an interrupted first pull shows this week, keeps edits, and resumes from its cursor', async () => {
  const history = { startAt: '2025-01-01T00:00:00.000Z', attendees: [{ memberId: yui }] };
  for (let edit = 0; edit < 4; edit++) {
    await phone.store.save(Array.from({ length: PULL_PAGE_SIZE / 4 }, () => createOf('classes', newId(), history)));
  }
  const thisWeek = await phone.create('classes', { startAt, attendees: [{ memberId: yui }] });
  await phone.sync();

  const laptop = await studio.addDevice();
  laptop.faults.losesReplyTo = /cursor=/;
  await expect(laptop.sync()).rejects.toThrow(Unreachable);
  const { cursor, firstPull } = await laptop.store.syncState();
  expect(cursor).toBeDefined();
  expect(firstPull).toBeLessThan(1);
  await laptop.update('classes', thisWeek, { durationMin: 80 });

  // Starting again without the cursor would now fail.
  laptop.faults.losesReplyTo = /pull$/;
  await converge(laptop, phone);
  expect(await laptop.store.syncState()).toMatchObject({ firstPull: 1 });
  expect(await laptop.list('classes')).toHaveLength(PULL_PAGE_SIZE + 2);
  expect(await phone.record('classes', thisWeek)).toMatchObject({ durationMin: 80 });
});
