import {
  isLive,
  kindNames,
  type ErrorBody,
  type KindName,
  type LiveRow,
  type RecordSource,
  type Row,
} from '@pilates/core';
import { sql } from 'kysely';
import type { Database } from './storage';
import { tableOf, type RecordTable } from './tables';

/** A row with its JSON still as text, so that it can be sent on without being parsed. */
export type RawRow = Pick<RecordTable, 'id' | 'version' | 'fields' | 'stamps'> & { kind: KindName };

export interface PageQuery {
  /** Only records that refer to this id. */
  of?: string;
  /** Bounds on the sort key: inclusive and exclusive. */
  from?: string;
  to?: string;
  after?: [sortKey: string, id: string];
  limit: number;
}

const RAW_COLUMNS = ['r.id', 'r.version', 'r.fields', 'r.stamps'] as const;

function parseRow(kind: KindName, { id, version, fields, stamps }: Omit<RawRow, 'kind'>): Row {
  const row: Row = { kind, id, version, stamps: JSON.parse(stamps) as Row['stamps'] };
  if (fields !== null) row.fields = JSON.parse(fields) as Row['fields'];
  return row;
}

/** Reads one instructor's records. Every query starts from `table`, which already filters by her id. */
export class RecordReader implements RecordSource {
  constructor(
    protected readonly database: Database,
    readonly instructorId: string,
  ) {}

  async row(kind: KindName, id: string): Promise<Row | undefined> {
    const raw = await this.table(kind).where('r.id', '=', id).executeTakeFirst();
    return raw && parseRow(kind, raw);
  }

  async referring(kind: KindName, targetIds: readonly string[]): Promise<LiveRow[]> {
    const rows = await this.table(kind).where('r.id', 'in', this.idsReferring(kind, targetIds)).execute();
    return rows.map((raw) => parseRow(kind, raw)).filter(isLive);
  }

  /** Live records in the order of their sort keys. */
  async page(kind: KindName, { of, from = '', to, after, limit }: PageQuery): Promise<LiveRow[]> {
    // Adding nothing to the key keeps the planner from walking the whole account in order to find one member's few.
    const sortKey = of === undefined ? sql<string>`r.sort_key` : sql<string>`r.sort_key || ''`;
    let query = this.table(kind);
    if (of !== undefined) query = query.where('r.id', 'in', this.idsReferring(kind, [of]));
    if (to !== undefined) query = query.where(sortKey, '<', to);
    const [afterKey, afterId] = after && after[0] >= from ? after : [from, ''];
    query = query.where(sql<boolean>`(${sortKey}, r.id) > (${afterKey}, ${afterId})`);
    const rows = await query.orderBy(sortKey).orderBy('r.id').limit(limit).execute();
    return rows.map((raw) => parseRow(kind, raw)).filter(isLive);
  }

  /** Records and tombstones of every kind, in the order they last changed. One statement, so one snapshot. */
  async changedAfter(version: number, limit: number): Promise<RawRow[]> {
    const [first, ...rest] = kindNames.map((kind) =>
      this.table(kind).select(sql.lit(kind).as('kind')).where('r.version', '>', version),
    );
    return (
      (await first
        ?.unionAll(rest)
        .orderBy(sql`version`)
        .limit(limit)
        .execute()) ?? []
    );
  }

  async lastVersion(): Promise<number> {
    const account = this.database.selectFrom('instructors').select('last_version').where('id', '=', this.instructorId);
    return (await account.executeTakeFirst())?.last_version ?? 0;
  }

  /** The verdicts already given on any of these edits: a refusal, or undefined for one that was applied. */
  async receipts(editIds: readonly string[]): Promise<Map<string, ErrorBody | undefined>> {
    const rows = await this.database
      .selectFrom('receipts')
      .select(['edit_id', 'error'])
      .where('instructor_id', '=', this.instructorId)
      .where('edit_id', 'in', editIds)
      .execute();
    return new Map(rows.map(({ edit_id, error }) => [edit_id, error ? (JSON.parse(error) as ErrorBody) : undefined]));
  }

  private table(kind: KindName) {
    return this.database
      .selectFrom(`${tableOf[kind] as 'members'} as r`)
      .select(RAW_COLUMNS)
      .where('r.instructor_id', '=', this.instructorId);
  }

  private idsReferring(kind: KindName, targetIds: readonly string[]) {
    return this.database
      .selectFrom('record_links')
      .select('record_links.id')
      .where('record_links.instructor_id', '=', this.instructorId)
      .where('record_links.kind', '=', kind)
      .where('record_links.target_id', 'in', targetIds);
  }
}
