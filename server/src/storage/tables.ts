import { kindNames, type KindName } from '@pilates/core';

interface InstructorTable {
  id: string;
  email: string;
  password_hash: string;
  /** The number given to the account's latest change. */
  last_version: number;
}

interface TokenTable {
  hash: string;
  purpose: 'access' | 'refresh';
  /** Shared by all the tokens that descend from one sign-in. */
  session_id: string;
  /** Null once the account is deleted, which tells its devices to wipe themselves. */
  instructor_id: string | null;
  /** The refresh token that this one was issued from, until this one is used. */
  parent_hash: string | null;
  expires_at: number;
}

interface ResetCodeTable {
  id: string;
  instructor_id: string;
  code_hash: string;
  attempts_left: number;
  created_at: number;
}

/** Every record kind has a table of this shape. */
export interface RecordTable {
  instructor_id: string;
  id: string;
  version: number;
  /** Null in a tombstone, as is `fields`. */
  sort_key: string | null;
  fields: string | null;
  stamps: string;
}

interface RecordLinkTable {
  instructor_id: string;
  target_id: string;
  kind: KindName;
  id: string;
}

interface ReceiptTable {
  instructor_id: string;
  edit_id: string;
  /** The refusal, as JSON. Null if the edit was applied. */
  error: string | null;
}

type SnakeCase<Name> = Name extends `${infer Head}-${infer Tail}` ? `${Head}_${SnakeCase<Tail>}` : Name;

export type RecordTableName = SnakeCase<KindName>;

export type Tables = Record<RecordTableName, RecordTable> & {
  instructors: InstructorTable;
  tokens: TokenTable;
  reset_codes: ResetCodeTable;
  record_links: RecordLinkTable;
  receipts: ReceiptTable;
};

export const tableOf = Object.fromEntries(kindNames.map((kind) => [kind, kind.replaceAll('-', '_')])) as Record<
  KindName,
  RecordTableName
>;
