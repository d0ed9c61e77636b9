import {
  groupBy,
  isLive,
  Refusal,
  sortKeyOf,
  targetIdsOf,
  type EditResult,
  type KindName,
  type Row,
} from '@pilates/core';
import { RecordReader } from './recordReader';
import { tableOf } from './tables';

// Keeps each statement well under the database's limit on parameters.
const ROWS_PER_INSERT = 200;

function* chunksOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_INSERT) yield items.slice(start, start + ROWS_PER_INSERT);
}

const linkTargets = (row: Row | undefined): string[] => (isLive(row) ? targetIdsOf(row) : []);

/** Writes one instructor's records, inside a transaction. */
export class RecordWriter extends RecordReader {
  /** Stores the rows, each under the next number from the account's counter. */
  async save(rows: readonly Row[]): Promise<void> {
    if (rows.length === 0) return;
    let version = await this.reserveVersions(rows.length);
    await this.relink(rows);
    const numbered = rows.map((row) => ({ ...row, version: ++version }));
    for (const [kind, ofKind] of groupBy(numbered, (row) => row.kind)) {
      for (const chunk of chunksOf(ofKind)) await this.upsert(kind as KindName, chunk);
    }
  }

  async saveReceipts(results: readonly EditResult[]): Promise<void> {
    const receipts = results.map((result) => ({
      instructor_id: this.instructorId,
      edit_id: result.id,
      error: result.status === 'rejected' ? JSON.stringify(result.error) : null,
    }));
    for (const chunk of chunksOf(receipts)) await this.database.insertInto('receipts').values(chunk).execute();
  }

  /** Returns the number before the first reserved one. */
  private async reserveVersions(count: number): Promise<number> {
    const account = await this.database
      .updateTable('instructors')
      .set((column) => ({ last_version: column('last_version', '+', count) }))
      .where('id', '=', this.instructorId)
      .returning('last_version')
      .executeTakeFirstOrThrow(() => new Refusal('accountDeleted'));
    return account.last_version - count;
  }

  private async upsert(kind: KindName, rows: readonly Row[]): Promise<void> {
    const values = rows.map((row) => ({
      instructor_id: this.instructorId,
      id: row.id,
      version: row.version,
      sort_key: isLive(row) ? sortKeyOf(row) : null,
      fields: isLive(row) ? JSON.stringify(row.fields) : null,
      stamps: JSON.stringify(row.stamps),
    }));
    await this.database
      .insertInto(tableOf[kind])
      .values(values)
      .onConflict((conflict) =>
        conflict.columns(['instructor_id', 'id']).doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          sort_key: ref('excluded.sort_key'),
          fields: ref('excluded.fields'),
          stamps: ref('excluded.stamps'),
        })),
      )
      .execute();
  }

  /** Brings the index of who refers to whom in line with the rows, while the old ones are still stored. */
  private async relink(rows: readonly Row[]): Promise<void> {
    const added = [];
    for (const row of rows) {
      const link = { instructor_id: this.instructorId, kind: row.kind, id: row.id };
      const before = row.version === 0 ? [] : linkTargets(await this.row(row.kind, row.id));
      const after = linkTargets(row);
      for (const target_id of before.filter((target) => !after.includes(target))) {
        await this.database
          .deleteFrom('record_links')
          .where((where) => where.and({ ...link, target_id }))
          .execute();
      }
      added.push(...after.filter((target) => !before.includes(target)).map((target_id) => ({ ...link, target_id })));
    }
    for (const chunk of chunksOf(added)) await this.database.insertInto('record_links').values(chunk).execute();
  }
}
