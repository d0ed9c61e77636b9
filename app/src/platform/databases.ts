import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { newId } from '@pilates/core';
import { preferences } from './preferences';
import { secrets } from './secrets';
import { sqliteDatabase } from './sqliteDatabase';
import type { Databases } from './types';

const fileOf = (accountId: string): string => `account-${accountId}.sqlite`;
const secretOf = (accountId: string): string => `database/${accountId}`;

async function encryptionKeyOf(accountId: string): Promise<string> {
  const stored = await secrets.read(secretOf(accountId));
  if (stored) return stored;
  // A keychain can come back empty for a moment. A new key would lock her out of her unsent edits for good.
  if (preferences.read(`hasKey/${accountId}`)) throw new Error('The keychain did not return the database key');
  const key = newId() + newId();
  await secrets.write(secretOf(accountId), key);
  return key;
}

export const databases: Databases = {
  async open(accountId) {
    // Plain SQLite would ignore the key without a word.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    const encryptionKey = await encryptionKeyOf(accountId);
    preferences.write(`hasKey/${accountId}`, 'yes');
    return sqliteDatabase(open({ name: fileOf(accountId), encryptionKey }));
  },
  async erase(accountId) {
    open({ name: fileOf(accountId) }).delete();
    preferences.write(`hasKey/${accountId}`, undefined);
    await secrets.remove(secretOf(accountId));
  },
};
