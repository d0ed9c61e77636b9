import { randomInt } from 'node:crypto';
import {
  HOUR_MS,
  invalidField,
  MINUTE_MS,
  newId,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type SignedIn,
} from '@pilates/core';
import type { Services } from '../services';
import { findAccount, readInstructor, setPassword, signInAs, type Input } from './accounts';
import { resetMail } from './resetMail';
import { hashSecret, verifySecret } from './secrets';

const ATTEMPTS_PER_CODE = 5;
const CODES_PER_HOUR = 5;

/** Mails a code if the account exists. A new code replaces the one before. */
export async function requestReset({ storage, mailer, now }: Services, email: string): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const code_hash = await hashSecret(code);
  const instructor = await storage.write(async (database) => {
    await database
      .deleteFrom('reset_codes')
      .where('created_at', '<', now() - HOUR_MS)
      .execute();
    const account = await findAccount(database, 'email', email);
    if (!account) return undefined;
    const recent = await database
      .selectFrom('reset_codes')
      .select('id')
      .where('instructor_id', '=', account.id)
      .execute();
    if (recent.length >= CODES_PER_HOUR) return undefined;
    await database
      .updateTable('reset_codes')
      .set({ attempts_left: 0 })
      .where('instructor_id', '=', account.id)
      .execute();
    await database
      .insertInto('reset_codes')
      .values({
        id: newId(),
        instructor_id: account.id,
        code_hash,
        attempts_left: ATTEMPTS_PER_CODE,
        created_at: now(),
      })
      .execute();
    return readInstructor(database, account.id);
  });
  if (instructor) mailer.post({ to: instructor.email, ...resetMail[instructor.locale](code) });
}

export async function confirmReset({ storage, now }: Services, input: Input<'confirmReset'>): Promise<SignedIn> {
  const wrongCode = invalidField('code', 'wrongCode');
  // The attempt is spent before the code is checked, so that guesses sent together cannot exceed the limit.
  const pending = await storage.write((database) =>
    database
      .updateTable('reset_codes')
      .set((column) => ({ attempts_left: column('attempts_left', '-', 1) }))
      .where('instructor_id', 'in', database.selectFrom('instructors').select('id').where('email', '=', input.email))
      .where('attempts_left', '>', 0)
      .where('created_at', '>', now() - RESET_CODE_MINUTES * MINUTE_MS)
      .returningAll()
      .executeTakeFirst(),
  );
  if (!(await verifySecret(pending?.code_hash, input.code)) || !pending) throw wrongCode;

  const passwordHash = await hashSecret(input.password);
  return storage.write(async (database) => {
    const { numDeletedRows } = await database.deleteFrom('reset_codes').where('id', '=', pending.id).executeTakeFirst();
    if (numDeletedRows === 0n) throw wrongCode;
    await setPassword(database, { instructorId: pending.instructor_id, sessionId: 'none' }, passwordHash);
    return signInAs(database, pending.instructor_id, now());
  });
}
