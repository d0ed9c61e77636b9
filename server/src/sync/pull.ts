import { toInstant, type LiveRow, type PullReply } from '@pilates/core';
import type { RawRow, RecordReader } from '../storage/recordReader';

export const PULL_PAGE_SIZE = 1000;
const FIRST_LOOK_LIMIT = 2000;

// Kinds are ours and ids are checked UUIDs, so neither needs escaping.
const changeJson = ({ kind, id, version, stamps, fields }: RawRow): string =>
  `{"kind":"${kind}","id":"${id}","version":${version},"stamps":${stamps},${fields ? `"fields":${fields}` : '"deleted":true'}}`;

/** A `PullReply` as JSON text. Records are stored as JSON, and parsing them only to print them is most of the cost. */
export async function pullPage(records: RecordReader, after: number, now: number): Promise<string> {
  const found = await records.changedAfter(after, PULL_PAGE_SIZE + 1);
  const rows = found.slice(0, PULL_PAGE_SIZE);
  const more = found.length > rows.length;
  const cursor = rows.at(-1)?.version ?? after;
  const progress = more ? cursor / (await records.lastVersion()) : 1;
  const rest: Omit<PullReply, 'changes'> = { cursor: String(cursor), more, progress, serverTime: toInstant(now) };
  return `{"changes":[${rows.map(changeJson).join(',')}],${JSON.stringify(rest).slice(1)}`;
}

/** Enough for a new device to show Today while the full pull is still running. */
export async function firstLook(records: RecordReader, period: { from: string; to: string }): Promise<LiveRow[]> {
  const limit = FIRST_LOOK_LIMIT;
  const classes = await records.page('classes', { ...period, limit });
  const classIds = classes.map(({ id }) => id);
  return [
    ...(await records.page('settings', { limit })),
    ...(await records.page('members', { limit })),
    ...classes,
    ...(classIds.length > 0 ? await records.referring('class-feedback', classIds) : []),
  ];
}
