import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import * as core from '@pilates/core';
import { sqliteDatabase } from '../app/src/platform/sqliteDatabase';
import { readConfig } from '../server/src/config';
import { createServer } from '../server/src/server';

export type Device = Awaited<ReturnType<typeof connectDevice>>;
export type Studio = Awaited<ReturnType<typeof openStudio>>;

/** A real server with one account. Time stands still until a test moves it. */
export async function openStudio() {
  const dataDir = mkdtempSync(join(tmpdir(), 'studio-'));
  const time = { now: Date.parse('2026-03-02T01:00:00Z') };
  const { server } = await createServer(readConfig({ DATA_DIR: dataDir }), { now: () => time.now });
  const transport: core.Transport = async ({ method, path, body, accessToken }) => {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const reply = await server.inject({ method, url: `/api${path}`, payload: body as object, headers });
    return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
  };
  const body = { email: 'instructor@example.com', password: 'reformer-spring' };
  const devices: Device[] = [];

  return {
    time,
    /** The first device signs up, and the others sign in. None has synced yet. */
    async addDevice(): Promise<Device> {
      const isNewAccount = devices.length === 0;
      const path = isNewAccount ? '/auth/sign-up' : '/auth/sign-in';
      const signedIn = await core.callApi<core.SignedIn>(transport, { method: 'POST', path, body });
      const device = await connectDevice(transport, signedIn, time);
      await device.store.start(signedIn.instructor, { isNewAccount });
      devices.push(device);
      return device;
    },
    async close(): Promise<void> {
      for (const device of devices) await device.close();
      await server.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

async function connectDevice(server: core.Transport, signedIn: core.Tokens, time: { now: number }) {
  const faults: { clockError: number; losesReplyTo?: RegExp } = { clockError: 0 };
  const transport: core.Transport = async (request) => {
    const reply = await server(request);
    if (faults.losesReplyTo?.test(request.path)) throw new Error('The signal dropped');
    return reply;
  };
  let tokens = signedIn;
  const keeper: core.TokenKeeper = { read: async () => tokens, write: async (renewed) => void (tokens = renewed) };
  const exclusive = core.inProcessLocks();
  const api = new core.SignedInApi(transport, keeper, exclusive);
  const database = await sqliteDatabase(open({ name: core.newId(), location: ':memory:' }));
  const store = new core.DeviceStore(database, {
    now: () => time.now + faults.clockError,
    monotonic: () => time.now,
    timeZone: () => 'Asia/Seoul',
  });

  async function record<K extends core.KindName>(kind: K, id: string): Promise<core.RecordOf<K>> {
    const found = await store.read((reader) => core.findRecord(core.sourceOf(reader), kind, id));
    if (!found) throw new Error(`The device has no ${kind}/${id}`);
    return found;
  }

  return {
    store,
    api,
    faults,
    record,
    sync: () => core.synchronize(store, api, exclusive),
    close: () => database.close(),
    list: <K extends core.KindName>(kind: K) => store.read((reader) => core.listRecords(reader, kind)),
    shelf: <S extends core.ShelfName>(shelf: S) => store.read((reader) => reader.entries(shelf)),
    async create<K extends core.KindName>(kind: K, fields: Partial<core.FieldsOf<K>>, id = core.newId()) {
      await store.save([core.createOf(kind, id, fields)]);
      return id;
    },
    async update<K extends core.KindName>(kind: K, id: string, values: Partial<core.FieldsOf<K>>) {
      await store.save([core.updateOf(kind, await record(kind, id), values)]);
    },
    remove: (kind: core.KindName, id: string) => store.save([core.deleteOf(kind, id)]),
    async balances(memberId: string) {
      const summary = await store.read((reader) => reader.entry('summaries', memberId));
      return core.balancesOf(summary, core.dateInZone(time.now, 'Asia/Seoul'));
    },
  };
}

/** Syncs the devices in the order given, and checks that they end with the same records and nothing to send. */
export async function converge(first: Device, second: Device): Promise<void> {
  for (const device of [first, second, first]) await device.sync();
  for (const kind of core.kindNames) expect(await first.list(kind)).toEqual(await second.list(kind));
  expect(await first.shelf('summaries')).toEqual(await second.shelf('summaries'));
  for (const device of [first, second]) {
    expect(await device.shelf('outbox')).toEqual([]);
    expect(await device.shelf('confirmed')).toEqual([]);
  }
}
