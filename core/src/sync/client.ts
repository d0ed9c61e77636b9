import type { DeviceStore } from '../device/store';
import { DAY_MS, toInstant } from '../time/calendar';
import type { SignedInApi } from './api';
import type { Exclusive } from './locks';
import type { PullReply, PushReply } from './protocol';

/** Wide enough for this week, whichever day it is. */
const FIRST_LOOK_MS = 7 * DAY_MS;

/** One round of sync: sends the outbox, then fetches what is new. It throws on failure and loses nothing. */
export function synchronize(store: DeviceStore, api: SignedInApi, exclusive: Exclusive): Promise<void> {
  return exclusive('sync', async () => {
    await push(store, api);
    await pull(store, api);
  });
}

async function push(store: DeviceStore, api: SignedInApi): Promise<void> {
  for (let body = await store.nextPush(); body; body = await store.nextPush()) {
    const { results } = await api.call<PushReply>({ method: 'POST', path: '/sync/push', body });
    await store.acknowledge(results);
  }
}

async function pull(store: DeviceStore, api: SignedInApi): Promise<void> {
  const fetchPage = (query: string): Promise<PullReply> => api.call({ method: 'GET', path: `/sync/${query}` });
  const { cursor } = await store.syncState();
  let page = await fetchPage(cursor === undefined ? 'pull' : `pull?cursor=${encodeURIComponent(cursor)}`);

  if (cursor === undefined && page.more) {
    // The pull runs oldest first, so a large account would otherwise fill Today last.
    const now = Date.parse(page.serverTime);
    const week = await fetchPage(
      `first-look?from=${toInstant(now - FIRST_LOOK_MS)}&to=${toInstant(now + FIRST_LOOK_MS)}`,
    );
    await store.receiveEarly(week.changes);
  }
  for (;;) {
    // The next page downloads while this one is stored.
    const next = page.more ? fetchPage(`pull?cursor=${encodeURIComponent(page.cursor)}`) : undefined;
    next?.catch(() => undefined);
    await store.receive(page);
    if (!next) return;
    page = await next;
  }
}
