import { decide, type Decision } from '../edits/decide';
import type { Change } from '../edits/change';
import { orRefusal } from '../errors';
import { newId } from '../ids';
import { memberIdsOf } from '../records/references';
import { isLive, isTombstone, keyOf, type Row } from '../records/row';
import { sourceOf, type DeviceReader, type DeviceWriter, type QueuedEdit, type SyncState } from './database';
import { forgetMember } from './forgetMember';
import { inOrder } from './outbox';
import { refreshSummary } from './summary';

const STATE_KEY = 'sync';

export async function readSyncState(reader: DeviceReader): Promise<SyncState> {
  const stored = await reader.entry('state', STATE_KEY);
  return stored ?? { device: newId(), nextSequence: 1, firstPull: 0, clockOffset: 0, staleSummaries: [] };
}

/** One write to a device's records. It keeps confirmed copies and summaries in step with whatever it changes. */
export class DeviceTransaction {
  private readonly staleSummaries: Set<string>;

  private constructor(
    private readonly writer: DeviceWriter,
    readonly state: SyncState,
  ) {
    this.staleSummaries = new Set(state.staleSummaries);
  }

  static async begin(writer: DeviceWriter): Promise<DeviceTransaction> {
    return new DeviceTransaction(writer, await readSyncState(writer));
  }

  /** Applies an edit that the server has not confirmed, keeping the confirmed copy of each record it touches. */
  async predict(
    changes: readonly Change[],
    edit: Pick<QueuedEdit, 'made' | 'timeZone'>,
    queued: boolean,
  ): Promise<Decision> {
    const context = { at: edit.made.server, timeZone: edit.timeZone, device: this.state.device, queued };
    const decision = await decide(changes, sourceOf(this.writer), context);
    await Promise.all(
      decision.writes.map(async ({ kind, id }) => {
        const key = keyOf({ kind, id });
        if (await this.writer.entry('confirmed', key)) return;
        await this.writer.putEntry('confirmed', key, { kind, id, row: await this.writer.row(kind, id) });
      }),
    );
    await this.replace(decision.writes);
    return decision;
  }

  /** Goes back to what the server confirmed, applies its new changes, and replays the outbox on top. */
  async rebase(incoming: readonly Row[]): Promise<void> {
    for (const confirmed of await this.writer.entries('confirmed')) {
      this.markStale(await this.writer.row(confirmed.kind, confirmed.id));
      this.markStale(confirmed.row);
      await (confirmed.row ? this.writer.putRows([confirmed.row]) : this.writer.removeRow(confirmed));
      await this.writer.removeEntry('confirmed', keyOf(confirmed));
    }
    await this.replace(incoming);
    await this.forgetDeletedMembers(incoming);
    // An edit that no longer applies stays queued: only the server's verdict moves it to the refused list.
    for (const edit of inOrder(await this.writer.entries('outbox'))) {
      await orRefusal(this.predict(edit.changes, edit, true));
    }
  }

  async forgetDeletedMembers(rows: readonly Row[]): Promise<void> {
    for (const row of rows) {
      if (row.kind === 'members' && isTombstone(row)) await forgetMember(this.writer, row.id);
    }
  }

  /** Mid-pull, summaries are left for the last page, so that each is computed once and from whole data. */
  async finish({ midPull = false } = {}): Promise<void> {
    if (!midPull) await Promise.all([...this.staleSummaries].map((id) => refreshSummary(this.writer, id)));
    const staleSummaries = midPull ? [...this.staleSummaries] : [];
    await this.writer.putEntry('state', STATE_KEY, { ...this.state, staleSummaries });
  }

  private async replace(rows: readonly Row[]): Promise<void> {
    const stored = await Promise.all(rows.map(({ kind, id }) => this.writer.row(kind, id)));
    const newer = rows.filter((row, index) => row.version >= (stored[index]?.version ?? 0));
    for (const row of [...stored, ...newer]) this.markStale(row);
    await this.writer.putRows(newer);
  }

  private markStale(row: Row | undefined): void {
    if (!isLive(row) || !['members', 'packages', 'classes'].includes(row.kind)) return;
    for (const memberId of memberIdsOf(row)) this.staleSummaries.add(memberId);
  }
}
