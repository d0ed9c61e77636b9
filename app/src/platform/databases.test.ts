import 'fake-indexeddb/auto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { newId, type DeviceDatabase, type ListQuery, type Row } from '@pilates/core';
import { databases } from './databases.web';
import { sqliteDatabase } from './sqliteDatabase';

const folder = mkdtempSync(join(tmpdir(), 'device-databases-'));
afterAll(() => rmSync(folder, { recursive: true }));

const openers: [string, (accountId: string) => Promise<DeviceDatabase>][] = [
  ['SQLite', (accountId) => sqliteDatabase(open({ name: `${accountId}.sqlite`, location: folder }))],
  ['IndexedDB', (accountId) => databases.open(accountId)],
];

const times = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };
const tombstone = (id: string): Row => ({ kind: 'classes', id, version: 1, stamps: {} });
const lesson = (id: string, startAt: string, ...memberIds: string[]): Row => ({
  ...tombstone(id),
  fields: { ...times, startAt, attendees: memberIds.map((memberId) => ({ memberId })) },
});
const draft = (key: string, content: unknown = '허리 통증 / 腰痛') => ({ key, memberIds: [], content });

describe.each(openers)('%s', (_, openDatabase) => {
  const first = lesson('d', '2026-03-01', 'hana');
  let accountId: string;
  let database: DeviceDatabase;

  const listed = async (query: ListQuery = {}) =>
    (await database.read((reader) => reader.list('classes', query))).map(({ id }) => id).join('');
  const rowOf = (id: string) => database.read((reader) => reader.row('classes', id));
  const drafts = () => database.read((reader) => reader.entries('drafts'));

  beforeEach(async () => {
    accountId = newId();
    database = await openDatabase(accountId);
    await database.write((writer) =>
      writer.putRows([
        lesson('c', '2026-03-02', 'yui'),
        lesson('a', '2026-03-03', 'hana'),
        first,
        lesson('b', '2026-03-02', 'hana', 'yui'),
        { kind: 'members', id: 'd', version: 1, stamps: {}, fields: { ...times, name: 'Hana' } },
      ]),
    );
  });
  afterEach(() => database.close());

  test('finds a row by its kind and id', async () => {
    expect(await rowOf('d')).toEqual(first);
    expect(await rowOf('missing')).toBeUndefined();
  });

  test.each<[ListQuery, string]>([
    [{}, 'dbca'],
    [{ descending: true }, 'acbd'],
    [{ limit: 2 }, 'db'],
    [{ limit: 0 }, ''],
    [{ descending: true, limit: 2 }, 'ac'],
    [{ of: 'hana' }, 'dba'],
    [{ of: 'han' }, ''],
    [{ from: '2026-03-02', to: '2026-03-03' }, 'bc'],
    [{ of: 'hana', from: '2026-03-02' }, 'ba'],
    [{ from: '2026-03-03', to: '2026-03-02' }, ''],
  ])('lists %j by sort key, then id', async (query, ids) => {
    expect(await listed(query)).toBe(ids);
  });

  test('refiles a row that changes', async () => {
    await database.write((writer) => writer.putRows([lesson('d', '2026-03-09', 'yui')]));
    expect(await listed({ of: 'hana' })).toBe('ba');
    expect(await listed({ of: 'yui' })).toBe('bcd');
  });

  test('keeps a tombstone but not a removed row, and lists neither', async () => {
    await database.write(async (writer) => {
      await writer.putRows([tombstone('a')]);
      await writer.removeRow({ kind: 'classes', id: 'b' });
    });
    expect(await rowOf('a')).toEqual(tombstone('a'));
    expect(await rowOf('b')).toBeUndefined();
    expect(await listed()).toBe('dc');
  });

  test('keeps each shelf apart, in the order of its keys', async () => {
    await database.write(async (writer) => {
      for (const key of ['z', 'x', 'y']) await writer.putEntry('drafts', key, draft(key));
      await writer.putEntry('drafts', 'z', draft('z', 'rewritten'));
      await writer.removeEntry('drafts', 'y');
      await writer.removeEntry('outbox', 'x');
    });
    expect(await drafts()).toEqual([draft('x'), draft('z', 'rewritten')]);
    expect(await database.read((reader) => reader.entry('outbox', 'z'))).toBeUndefined();
  });

  test('undoes a whole write that throws, and passes on its error', async () => {
    const failure = new Error('Refused');
    const writing = database.write(async (writer) => {
      await writer.putRows([tombstone('a')]);
      await writer.putEntry('drafts', 'x', draft('x'));
      throw failure;
    });
    await expect(writing).rejects.toBe(failure);
    expect(await listed()).toBe('dbca');
    expect(await drafts()).toEqual([]);
  });

  test('runs overlapping writes one after another', async () => {
    const increment = () =>
      database.write(async (writer) => {
        const count = Number((await writer.entry('drafts', 'count'))?.content ?? 0);
        await writer.putEntry('drafts', 'count', draft('count', count + 1));
      });
    await Promise.all([increment(), increment(), increment()]);
    expect(await drafts()).toEqual([draft('count', 3)]);
  });

  test('keeps records after a restart, for their own account only', async () => {
    await database.close();
    database = await openDatabase(newId());
    expect(await listed()).toBe('');
    await database.close();
    database = await openDatabase(accountId);
    expect(await listed()).toBe('dbca');
  });
});
