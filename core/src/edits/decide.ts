import { dequal } from 'dequal';
import { Refusal } from '../errors';
import { declarationOf } from '../kinds/catalog';
import type { Proposal } from '../kinds/declaration';
import { Overlay } from '../records/overlay';
import { isLive, isTombstone, WHOLE_RECORD, type AnyFields, type LiveRow, type Row } from '../records/row';
import type { RecordSource } from '../records/source';
import { invalidField } from '../validation/problems';
import { deleteRecord, resolveTargets, withFields } from './cascade';
import type { Change, EditContext } from './change';
import { isUnseen, merge, stampFor } from './merge';
import { noticeOf } from './notices';
import { readRecord, readSomeFields } from './readFields';

export interface Decision {
  /** The records to store. Their versions are still the old ones: numbering is the server's job. */
  writes: Row[];
  /** New conflict notices. Only the server stores them, as only it knows every device's edits. */
  notices: Row[];
  /** The changes that had an effect, with those they implied. This is what a device queues. */
  changes: Change[];
}

/**
 * The one way to write. Decides what an edit does to the records, or throws a `Refusal`. It only reads, so the
 * caller stores the writes in the transaction that it lent as the source.
 */
export async function decide(
  changes: readonly Change[],
  source: RecordSource,
  context: EditContext,
): Promise<Decision> {
  const edit = new EditInProgress(new Overlay(source), context);
  for (const change of changes) await edit.apply(change);
  return { writes: edit.records.writes, notices: edit.notices, changes: edit.applied };
}

class EditInProgress {
  readonly notices: Row[] = [];
  readonly applied: Change[] = [];

  constructor(
    readonly records: Overlay,
    private readonly context: EditContext,
  ) {}

  async apply(change: Change): Promise<void> {
    if (declarationOf(change.kind).operations?.includes(change.op) === false) throw new Refusal('notAllowed');
    const row = await this.records.row(change.kind, change.id);
    if (change.op === 'delete') return this.delete(change, row);
    if (change.op === 'create') return isLive(row) ? this.createAgain(change, row) : this.create(change, row);
    if (!isLive(row)) throw new Refusal(row ? 'recordDeleted' : 'notFound');
    return this.update(change, row);
  }

  private async delete(change: Change, row: Row | undefined): Promise<void> {
    if (!isLive(row) && !this.context.queued) throw new Refusal('notFound');
    if (isTombstone(row)) return;
    // An unknown id gets a tombstone too, in case its create is still on the way.
    await deleteRecord(this.records, change, this.context);
    this.applied.push(change);
  }

  private async create(sent: Change, tombstone: Row | undefined): Promise<void> {
    const { kind, id } = sent;
    if (tombstone && !this.mayRevive(sent, tombstone)) throw new Refusal('recordDeleted');
    const checked = { ...sent, fields: readRecord(kind, sent.fields ?? {}) };
    const { fields = {} } = await resolveTargets(checked, undefined, this.records, this.context);
    const stamps = { [WHOLE_RECORD]: stampFor(tombstone, this.context) };
    const row = { kind, id, version: tombstone?.version ?? 0, stamps };
    await this.store({ ...checked, baseVersion: row.version }, row, fields);
  }

  /** Deletes win. But a natural id cannot be swapped for a fresh one, so she may reuse it knowingly. */
  private mayRevive(change: Change, tombstone: Row): boolean {
    if (!declarationOf(change.kind).naturalId) return false;
    const based = { ...change, baseVersion: change.baseVersion ?? 0 };
    return !this.context.queued || !isUnseen(tombstone.stamps[WHOLE_RECORD], based, this.context);
  }

  /** Two devices made the same record, or a create was sent again after its reply was lost. */
  private async createAgain(change: Change, row: LiveRow): Promise<void> {
    if (this.context.queued || change.seen)
      return this.update({ ...change, baseVersion: change.baseVersion ?? 0 }, row);
    const sent = Object.entries(readSomeFields(change.kind, change.fields ?? {}));
    if (!sent.every(([field, value]) => dequal(row.fields[field], value))) throw new Refusal('alreadyExists');
  }

  private async update(sent: Change, row: LiveRow): Promise<void> {
    const { fixed = [] } = declarationOf(row.kind);
    const checked = { ...sent, fields: readSomeFields(row.kind, sent.fields ?? {}) };
    const moved = fixed.find((field) => field in checked.fields && checked.fields[field] !== row.fields[field]);
    if (moved) throw invalidField(moved, 'fixed');

    const change = await resolveTargets(checked, row.fields, this.records, this.context);
    const merged = merge(row, change, this.context);
    const fields = { ...merged.fields, ...readRecord(row.kind, merged.fields) };
    this.notices.push(...merged.conflicts.map((conflict) => noticeOf(row, conflict, this.context)));
    await this.store(sent, { ...row, stamps: merged.stamps }, fields, row);
  }

  private async store(change: Change, row: Row, fields: AnyFields, before?: LiveRow): Promise<void> {
    const declaration = declarationOf(row.kind);
    const proposal: Proposal<AnyFields> = {
      id: row.id,
      before: before?.fields,
      after: fields,
      changedUnseen: (field) => isUnseen(before?.stamps[field], change, this.context),
      records: this.records,
      context: this.context,
    };
    await declaration.check?.(proposal);
    for (const implied of (await declaration.implies?.(proposal)) ?? []) await this.apply(implied);

    const written = withFields(row, declaration.settle?.(proposal) ?? fields, this.context);
    if (before && isSameApartFromTime(before, written)) return;
    this.records.write([written]);
    this.applied.push(change);
  }
}

const isSameApartFromTime = (a: LiveRow, b: LiveRow): boolean =>
  dequal(a.stamps, b.stamps) && dequal({ ...a.fields, updatedAt: '' }, { ...b.fields, updatedAt: '' });
