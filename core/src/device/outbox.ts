import { MAX_PUSH_BYTES, type PushedEdit } from '../sync/protocol';
import { toInstant } from '../time/calendar';
import type { QueuedEdit } from './database';

const EDITS_PER_PUSH = 100;

// A character takes at most three bytes, and the rest is room for the envelope.
const CHARACTERS_PER_PUSH = MAX_PUSH_BYTES / 8;

export type ClockReading = Omit<QueuedEdit['made'], 'server'>;

export const inOrder = <Edit extends QueuedEdit>(edits: readonly Edit[]): Edit[] =>
  [...edits].sort((a, b) => a.sequence - b.sequence);

/** The wall clock can be set back, and the monotonic one stops while the device sleeps. The longer age is the true one. */
function ageOf({ made }: QueuedEdit, now: ClockReading): number {
  return Math.max(0, now.wall - made.wall, made.run === now.run ? now.tick - made.tick : 0);
}

/** As many unsent edits as fit in one push, oldest first. */
export function nextBatch(outbox: readonly QueuedEdit[], now: ClockReading): PushedEdit[] {
  const batch: PushedEdit[] = [];
  let characters = 0;
  for (const edit of inOrder(outbox).filter(({ acknowledged }) => !acknowledged)) {
    const changes = edit.changes.map(({ memberIds: _, ...change }) => change);
    characters += JSON.stringify(changes).length;
    if (batch.length === EDITS_PER_PUSH || (batch.length > 0 && characters > CHARACTERS_PER_PUSH)) break;
    batch.push({ id: edit.id, madeAt: toInstant(now.wall - ageOf(edit, now)), timeZone: edit.timeZone, changes });
  }
  return batch;
}
