import { callApi, DeviceStore, type DeviceDatabase, type SignedIn, type TokenKeeper, type Tokens } from '@pilates/core';
import { databases } from '../platform/databases';
import { preferences } from '../platform/preferences';
import { reminders } from '../platform/reminders';
import { secrets } from '../platform/secrets';
import { siblings } from '../platform/siblings';
import { transport } from './transport';

export interface Account {
  id: string;
  email: string;
}

const listeners = new Set<() => void>();

/** Who is signed in is kept apart from her tokens, so that an empty keychain read cannot sign her out. */
export const storedAccount = (): string | undefined => preferences.read('account');

export function onAccountChange(listener: () => void): () => void {
  listeners.add(listener);
  const stopListening = siblings.onAnnounce('account', listener);
  return () => {
    listeners.delete(listener);
    stopListening();
  };
}

function setAccount(account: Account | undefined): void {
  preferences.write('account', account && JSON.stringify(account));
  siblings.announce('account');
  for (const listener of listeners) listener();
}

export const tokensOf = (accountId: string): TokenKeeper => ({
  async read() {
    const stored = await secrets.read(`tokens/${accountId}`);
    return stored === undefined ? undefined : (JSON.parse(stored) as Tokens);
  },
  write: ({ accessToken, refreshToken }) =>
    secrets.write(`tokens/${accountId}`, JSON.stringify({ accessToken, refreshToken })),
});

export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const storeOver = (database: DeviceDatabase): DeviceStore =>
  new DeviceStore(database, { now: () => Date.now(), monotonic: () => performance.now(), timeZone: deviceTimeZone });

/** Signing in again to the same account keeps its records and its outbox. */
export async function enterAccount(signedIn: SignedIn, options: { isNewAccount: boolean }): Promise<void> {
  const { id, email } = signedIn.instructor;
  const stored = storedAccount();
  const previous = stored && (JSON.parse(stored) as Account);
  if (previous && previous.id !== id) await leaveAccount(previous);
  await finishErasing();
  await tokensOf(id).write(signedIn);
  const database = await databases.open(id);
  await storeOver(database).start(signedIn.instructor, options);
  await database.close();
  setAccount({ id, email });
}

/** Wipes the device. The server is told if it can be reached. */
export async function leaveAccount({ id }: Account): Promise<void> {
  const body = await tokensOf(id).read();
  if (body) callApi(transport, { method: 'POST', path: '/auth/sign-out', body }).catch(() => undefined);
  preferences.write('accountToErase', id);
  setAccount(undefined);
  await finishErasing();
}

/** Also runs at start, in case the app was closed halfway through a wipe. */
export const finishErasing = (): Promise<void> =>
  siblings.exclusive('erase', async () => {
    const id = preferences.read('accountToErase');
    if (!id) return;
    await reminders.replaceAll([], '');
    await secrets.remove(`tokens/${id}`);
    await databases.erase(id);
    preferences.write('accountToErase', undefined);
  });
