import { withoutTarget } from '../edits/cascade';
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
    for (const edit of withoutMember(edits, memberId)) {
      if (edit.changes.length > 0) await writer.putEntry(shelf, edit.id, edit);
      else await writer.removeEntry(shelf, edit.id);
    }
  }
}

function withoutMember<Edit extends QueuedEdit>(edits: readonly Edit[], memberId: string): Edit[] {
  // A class booked for her alone may have been given to someone else since. Its create waits here for that change.
  const withheld = new Map<string, QueuedChange>();

  function strip(original: QueuedChange): QueuedChange[] {
    if (original.op === 'delete') return [original];
    const memberIds = original.memberIds.filter((id) => id !== memberId);
    const stripped = { ...withoutTarget(original, { kind: 'members', id: memberId }).change, memberIds };
    const create = withheld.get(keyOf(original));
    const change = create ? { ...create, fields: { ...create.fields, ...stripped.fields }, memberIds } : stripped;
    const isHersAlone = memberIds.length === 0 && original.memberIds.length > 0;
    if (isHersAlone && change.op === 'create') withheld.set(keyOf(change), change);
    if (isHersAlone) return [];
    withheld.delete(keyOf(change));
    return [change];
  }

  return edits.map((edit) => ({ ...edit, changes: edit.changes.flatMap(strip) }));
}
