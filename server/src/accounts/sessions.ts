import { DAY_MS, MINUTE_MS, newId, Refusal, type Tokens } from '@pilates/core';
import type { Database } from '../storage/storage';
import { hashToken, newToken } from './secrets';

const LIFETIME_MS = { access: 15 * MINUTE_MS, refresh: 180 * DAY_MS };

export interface Session {
  instructorId: string;
  sessionId: string;
}

async function issueTokens(database: Database, session: Session, now: number, parentHash?: string): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  const rows = (['access', 'refresh'] as const).map((purpose) => ({
    hash: hashToken(tokens[`${purpose}Token`]),
    purpose,
    session_id: session.sessionId,
    instructor_id: session.instructorId,
    parent_hash: parentHash ?? null,
    expires_at: now + LIFETIME_MS[purpose],
  }));
  await database.deleteFrom('tokens').where('expires_at', '<=', now).execute();
  await database.insertInto('tokens').values(rows).execute();
  return tokens;
}

export const startSession = (database: Database, instructorId: string, now: number): Promise<Tokens> =>
  issueTokens(database, { instructorId, sessionId: newId() }, now);

export async function sessionOf(
  database: Database,
  purpose: keyof typeof LIFETIME_MS,
  token: string,
  now: number,
): Promise<Session & { parentHash: string | null }> {
  const found = await database.selectFrom('tokens').selectAll().where('hash', '=', hashToken(token)).executeTakeFirst();
  if (found?.purpose !== purpose || found.expires_at <= now) throw new Refusal('notSignedIn');
  if (found.instructor_id === null) throw new Refusal('accountDeleted');
  return { instructorId: found.instructor_id, sessionId: found.session_id, parentHash: found.parent_hash };
}

/**
 * A refresh token and all its successors stay valid until one successor is used. So a lost reply, or two tabs
 * refreshing at once, never signs her out.
 */
export async function refreshSession(database: Database, refreshToken: string, now: number): Promise<Tokens> {
  const { parentHash, ...session } = await sessionOf(database, 'refresh', refreshToken, now);
  const hash = hashToken(refreshToken);
  if (parentHash !== null) {
    await database
      .deleteFrom('tokens')
      .where('session_id', '=', session.sessionId)
      .where('purpose', '=', 'refresh')
      .where('hash', '!=', hash)
      .execute();
    await database.updateTable('tokens').set({ parent_hash: null }).where('hash', '=', hash).execute();
  }
  return issueTokens(database, session, now, hash);
}

export async function endSession(database: Database, refreshToken: string): Promise<void> {
  const session = database.selectFrom('tokens').select('session_id').where('hash', '=', hashToken(refreshToken));
  await database.deleteFrom('tokens').where('session_id', 'in', session).execute();
}

export async function endOtherSessions(database: Database, { instructorId, sessionId }: Session): Promise<void> {
  await database
    .deleteFrom('tokens')
    .where('instructor_id', '=', instructorId)
    .where('session_id', '!=', sessionId)
    .execute();
}
