import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id, at the library's defaults: 19 MiB and two passes, as OWASP advises. */
export const hashSecret = (secret: string): Promise<string> => hash(secret);

/** With no hash to check against it does the same work, so that timing does not tell which accounts exist. */
export async function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are too long to guess, so a fast hash is enough. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');
