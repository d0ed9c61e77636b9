import type { Instructor } from '../accounts/schemas';
import type { Change } from '../edits/change';
import { newId } from '../ids';
import { memberIdsOf, withoutBlanks } from '../records/references';
import { isLive, type Row } from '../records/row';
import type { EditResult, PulledChange, PullReply, PushRequest } from '../sync/protocol';
import { MINUTE_MS, toInstant } from '../time/calendar';
import type { DeviceDatabase, DeviceReader, DeviceWriter, QueuedChange, Shelves, SyncState } from './database';
import { nextBatch, type ClockReading } from './outbox';
import { DeviceTransaction, readSyncState } from './transaction';

export interface DeviceClock {
  /** The time that the device shows, which may be wrong. */
  now(): number;
  monotonic(): number;
  timeZone(): string;
}

/** `saved` leaves something to send; `updated` only something to show. */
export type StoreEvent = 'saved' | 'updated';

/** What a save makes obsolete, to be removed in the same transaction. */
export interface Supersedes {
  draft?: string;
  refusedEdit?: string;
}

/** One account's records on one device. Screens read from it and save to it, and sync catches up. */
export class DeviceStore {
  private readonly run = newId();
  private readonly listeners = new Set<(event: StoreEvent) => void>();

  constructor(
    private readonly database: DeviceDatabase,
    private readonly clock: DeviceClock,
  ) {}

  subscribe(listener: (event: StoreEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  read<T>(work: (reader: DeviceReader) => Promise<T>): Promise<T> {
    return this.database.read(work);
  }

  syncState(): Promise<SyncState> {
    return this.read(readSyncState);
  }

  /** Resolves once the records and the outbox are committed together, or rejects with a `Refusal`. */
  async save(changes: readonly Change[], supersedes: Supersedes = {}): Promise<void> {
    const now = this.readClock();
    await this.database.write(async (writer) => {
      const transaction = await DeviceTransaction.begin(writer);
      const { state } = transaction;
      const edit = { made: { ...now, server: now.wall + state.clockOffset }, timeZone: this.clock.timeZone() };
      const decision = await transaction.predict(changes, edit, false);
      if (decision.changes.length > 0) {
        const queued = await Promise.all(decision.changes.map((change) => withMembers(writer, change)));
        const id = newId();
        await writer.putEntry('outbox', id, { ...edit, id, sequence: state.nextSequence++, changes: queued });
      }
      await transaction.forgetDeletedMembers(decision.writes);
      if (supersedes.draft) await writer.removeEntry('drafts', supersedes.draft);
      if (supersedes.refusedEdit) await writer.removeEntry('refused', supersedes.refusedEdit);
      await transaction.finish();
    });
    this.emit('saved');
  }

  async discardRefused(editId: string): Promise<void> {
    await this.database.write((writer) => writer.removeEntry('refused', editId));
    this.emit('updated');
  }

  keepDraft(draft: Shelves['drafts']): Promise<void> {
    return this.database.write(async (writer) => {
      const members = await Promise.all(draft.memberIds.map((id) => writer.row('members', id)));
      if (members.every(isLive)) await writer.putEntry('drafts', draft.key, draft);
    });
  }

  discardDraft(key: string): Promise<void> {
    return this.database.write((writer) => writer.removeEntry('drafts', key));
  }

  async nextPush(): Promise<PushRequest | undefined> {
    const [{ device }, outbox] = await this.read((reader) =>
      Promise.all([readSyncState(reader), reader.entries('outbox')]),
    );
    const now = this.readClock();
    const edits = nextBatch(outbox, now);
    return edits.length > 0 ? { sentAt: toInstant(now.wall), device, edits } : undefined;
  }

  async acknowledge(results: readonly EditResult[]): Promise<void> {
    const anyRefused = results.some(({ status }) => status === 'rejected');
    await this.database.write(async (writer) => {
      for (const result of results) {
        const edit = await writer.entry('outbox', result.id);
        if (!edit) continue;
        if (result.status === 'applied') {
          await writer.putEntry('outbox', edit.id, { ...edit, acknowledged: true });
        } else {
          await writer.removeEntry('outbox', edit.id);
          await writer.putEntry('refused', edit.id, { ...edit, error: result.error });
        }
      }
      if (!anyRefused) return;
      const transaction = await DeviceTransaction.begin(writer);
      await transaction.rebase([]);
      await transaction.finish();
    });
    if (anyRefused) this.emit('updated');
  }

  /** Stores a page and its cursor together. Pulls follow pushes, so the last page holds every acknowledged edit. */
  async receive({ changes, cursor, more, progress, serverTime }: PullReply): Promise<void> {
    const clockOffset = Date.parse(serverTime) - this.clock.now();
    const changed = await this.database.write(async (writer) => {
      const transaction = await DeviceTransaction.begin(writer);
      const { state } = transaction;
      const settled = more ? [] : (await writer.entries('outbox')).filter(({ acknowledged }) => acknowledged);
      const clockMoved = Math.abs(clockOffset - state.clockOffset) > MINUTE_MS;
      if (changes.length === 0 && settled.length === 0 && state.firstPull === 1 && !clockMoved) return false;

      for (const { id } of settled) await writer.removeEntry('outbox', id);
      await transaction.rebase(changes.map(toRow));
      state.cursor = cursor;
      // A small difference is only the network's delay.
      if (clockMoved) state.clockOffset = clockOffset;
      if (state.firstPull < 1) state.firstPull = more ? Math.min(progress, 0.99) : 1;
      await transaction.finish({ midPull: more });
      return true;
    });
    if (changed) this.emit('updated');
  }

  /** Gives the device her settings straight from sign-in, so that it works even if the signal drops at once. */
  async start({ id, email: _, ...settings }: Instructor, { isNewAccount }: { isNewAccount: boolean }): Promise<void> {
    const fields = { ...withoutBlanks(settings), createdAt: settings.createdAt, updatedAt: settings.createdAt };
    await this.database.write(async (writer) => {
      const transaction = await DeviceTransaction.begin(writer);
      await transaction.rebase([{ kind: 'settings', id, version: 0, stamps: {}, fields }]);
      if (isNewAccount) transaction.state.firstPull = 1;
      await transaction.finish();
    });
  }

  /** Stores records ahead of the pull, without moving its cursor. */
  async receiveEarly(changes: readonly PulledChange[]): Promise<void> {
    await this.database.write(async (writer) => {
      const transaction = await DeviceTransaction.begin(writer);
      await transaction.rebase(changes.map(toRow));
      await transaction.finish();
    });
    this.emit('updated');
  }

  private readClock(): ClockReading {
    return { wall: this.clock.now(), run: this.run, tick: this.clock.monotonic() };
  }

  private emit(event: StoreEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

const toRow = ({ deleted: _, ...row }: PulledChange): Row => row;

async function withMembers(writer: DeviceWriter, change: Change): Promise<QueuedChange> {
  const row = await writer.row(change.kind, change.id);
  return { ...change, memberIds: isLive(row) ? memberIdsOf(row) : [] };
}
