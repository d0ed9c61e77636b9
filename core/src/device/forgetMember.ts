import { withoutTarget } from '../edits/cascade';
import { deleteOf } from '../edits/change';
import { targetsOf } from '../records/references';
import { keyOf } from '../records/row';
import type { DeviceWriter, QueuedChange, QueuedEdit } from './database';
import { inOrder } from './outbox';

/** Takes a deleted member out of drafts and unsent edits, which no cascade over the records reaches. */
export async function forgetMember(writer: DeviceWriter, memberId: string): Promise<void> {
  for (const draft of await writer.entries('drafts')) {
    if (draft.memberIds.includes(memberId)) await writer.removeEntry('drafts', draft.key);
  }
  for (const shelf of ['outbox', 'refused'] as const) {
    const edits = inOrder(await writer.entries(shelf));
    for (const edit of withoutMember(edits, memberId, shelf === 'outbox')) {
      if (edit.changes.length > 0) await writer.putEntry(shelf, edit.id, edit);
      else await writer.removeEntry(shelf, edit.id);
    }
  }
}

const namesMembers = ({ kind, seen = {} }: QueuedChange): boolean =>
  targetsOf(kind, seen).some((target) => target.kind === 'members');

/** One change that does what both do. */
function combined(earlier: QueuedChange, later: QueuedChange): QueuedChange {
  const seen = earlier.op === 'update' && { seen: { ...later.seen, ...earlier.seen } };
  return { ...earlier, ...seen, fields: { ...earlier.fields, ...later.fields }, memberIds: later.memberIds };
}

function withoutMember<Edit extends QueuedEdit>(edits: readonly Edit[], memberId: string, applied: boolean): Edit[] {
  // A class that was hers alone may have been given to someone else since. What made it hers waits here for that change.
  const withheld = new Map<string, QueuedChange>();
  const deletions = new Map<string, QueuedChange>();

  function strip(original: QueuedChange): QueuedChange[] {
    if (original.op === 'delete') return [original];
    const key = keyOf(original);
    const memberIds = original.memberIds.filter((id) => id !== memberId);
    const stripped = { ...withoutTarget(original, { kind: 'members', id: memberId }).change, memberIds };
    const earlier = withheld.get(key);
    const change = earlier ? combined(earlier, stripped) : stripped;
    const isHersAlone = memberIds.length === 0 && original.memberIds.length > 0;
    if (!isHersAlone) {
      withheld.delete(key);
      deletions.delete(key);
      return [change];
    }
    // Dropping a change that took the others out of a class would put them back in. The class goes with her instead.
    const removedOthers = applied && change.op === 'update' && namesMembers(change);
    if (change.op === 'create' || removedOthers) withheld.set(key, change);
    if (!removedOthers) return [];
    const deletion = { ...deleteOf(change.kind, change.id), memberIds };
    deletions.set(key, deletion);
    return [deletion];
  }

  const stripped = edits.map((edit) => ({ ...edit, changes: edit.changes.flatMap(strip) }));
  const standing = new Set([...edits.flatMap(({ changes }) => changes), ...deletions.values()]);
  return stripped.map((edit) => ({
    ...edit,
    changes: edit.changes.filter((change) => change.op !== 'delete' || standing.has(change)),
  }));
}
