import {
  findRecord,
  invalidField,
  newId,
  readRecord,
  Refusal,
  toInstant,
  WHOLE_RECORD,
  type accountSchemas,
  type Instructor,
  type SignedIn,
} from '@pilates/core';
import type * as z from 'zod';
import type { Services } from '../services';
import { RecordReader } from '../storage/recordReader';
import { RecordWriter } from '../storage/recordWriter';
import type { Database } from '../storage/storage';
import type { Tables } from '../storage/tables';
import { hashSecret, verifySecret } from './secrets';
import { endOtherSessions, startSession, type Session } from './sessions';

export type Input<Name extends keyof typeof accountSchemas> = z.infer<(typeof accountSchemas)[Name]>;

export const findAccount = (
  database: Database,
  by: 'id' | 'email',
  value: string,
): Promise<Tables['instructors'] | undefined> =>
  database.selectFrom('instructors').selectAll().where(by, '=', value).executeTakeFirst();

export async function readInstructor(database: Database, id: string): Promise<Instructor> {
  const account = await findAccount(database, 'id', id);
  const settings = await findRecord(new RecordReader(database, id), 'settings', id);
  if (!account || !settings) throw new Refusal('accountDeleted');
  const { displayName = '', locale, reminderMinutes, timeZone, createdAt } = settings;
  return { id, email: account.email, displayName, locale, reminderMinutes, timeZone, createdAt };
}

export async function signInAs(database: Database, instructorId: string, now: number): Promise<SignedIn> {
  const instructor = await readInstructor(database, instructorId);
  return { ...(await startSession(database, instructorId, now)), instructor };
}

export async function signUp(
  { storage, now }: Services,
  { email, password, ...preferences }: Input<'signUp'>,
): Promise<SignedIn> {
  const account = { id: newId(), email, password_hash: await hashSecret(password), last_version: 0 };
  return storage.write(async (database) => {
    if (await findAccount(database, 'email', email)) throw new Refusal('emailTaken', { email: { code: 'emailTaken' } });
    await database.insertInto('instructors').values(account).execute();
    const at = now();
    const fields = { ...readRecord('settings', preferences), createdAt: toInstant(at), updatedAt: toInstant(at) };
    const settings = { id: account.id, version: 0, stamps: { [WHOLE_RECORD]: { after: 0, at } }, fields };
    await new RecordWriter(database, account.id).save([{ kind: 'settings', ...settings }]);
    return signInAs(database, account.id, at);
  });
}

/** Hashing is too slow to do inside a transaction, so the work runs only if the password is still the one checked. */
async function withPassword<T>(
  { storage }: Services,
  account: Tables['instructors'] | undefined,
  password: string,
  wrong: Refusal,
  work: (database: Database, instructorId: string) => Promise<T>,
): Promise<T> {
  if (!(await verifySecret(account?.password_hash, password)) || !account) throw wrong;
  return storage.write(async (database) => {
    if ((await findAccount(database, 'id', account.id))?.password_hash !== account.password_hash) throw wrong;
    return work(database, account.id);
  });
}

export async function signIn(services: Services, { email, password }: Input<'signIn'>): Promise<SignedIn> {
  const account = await findAccount(services.storage.reader, 'email', email);
  return withPassword(services, account, password, new Refusal('wrongLogin'), (database, id) =>
    signInAs(database, id, services.now()),
  );
}

/** Signs out every session but the given one, and voids any reset code. */
export async function setPassword(database: Database, keep: Session, passwordHash: string): Promise<void> {
  await database
    .updateTable('instructors')
    .set({ password_hash: passwordHash })
    .where('id', '=', keep.instructorId)
    .execute();
  await database
    .updateTable('reset_codes')
    .set({ attempts_left: 0 })
    .where('instructor_id', '=', keep.instructorId)
    .execute();
  await endOtherSessions(database, keep);
}

export async function changePassword(
  services: Services,
  session: Session,
  input: Input<'changePassword'>,
): Promise<void> {
  const account = await findAccount(services.storage.reader, 'id', session.instructorId);
  const passwordHash = await hashSecret(input.newPassword);
  await withPassword(
    services,
    account,
    input.currentPassword,
    invalidField('currentPassword', 'wrongPassword'),
    (database) => setPassword(database, session, passwordHash),
  );
}

/** Foreign keys take every record with the account. */
export async function deleteAccount(services: Services, instructorId: string, password: string): Promise<void> {
  const account = await findAccount(services.storage.reader, 'id', instructorId);
  await withPassword(services, account, password, invalidField('password', 'wrongPassword'), (database) =>
    database.deleteFrom('instructors').where('id', '=', instructorId).execute(),
  );
}
