import {
  declarationOf,
  deleteOf,
  idSchema,
  instantSchema,
  invalidField,
  kindNames,
  newId,
  readRecord,
  Refusal,
  sortKeyOf,
  type Change,
  type KindName,
  type LiveRow,
} from '@pilates/core';
import * as z from 'zod';
import { anyFields, noContent, type Api } from '../http/api';
import type { Services } from '../services';
import { RecordReader } from '../storage/recordReader';
import { editNow } from './editBatch';
import { present, presentedSchema, presentOne } from './present';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;

// An id that is not a UUID names no record, so it gets the same 404 as any other missing one.
const params = z.object({ id: z.string().toLowerCase() });

const listQuery = z.object({
  memberId: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(200).optional(),
});

const classListQuery = listQuery.extend({ from: instantSchema.optional(), to: instantSchema.optional() });

const cursorAfter = (row: LiveRow): string => Buffer.from(`${sortKeyOf(row)}|${row.id}`).toString('base64url');

function readCursor(cursor: string): [string, string] {
  const [sortKey, id] = Buffer.from(cursor, 'base64url').toString().split('|');
  if (!sortKey || !id) throw invalidField('cursor', 'invalid');
  return [sortKey, id];
}

/** The five routes of every kind that API users write freely, all from its declaration. */
export function recordRoutes(api: Api, services: Services): void {
  for (const kind of kindNames) if (!declarationOf(kind).operations) kindRoutes(api, services, kind);
}

function kindRoutes(api: Api, services: Services, kind: KindName): void {
  const declaration = declarationOf(kind);
  const tags = [kind];
  const record = presentedSchema(kind);
  const documentedFields = z.object(declaration.schema.shape);

  const saveAndPresent = (instructorId: string, change: Change): ReturnType<typeof presentOne> =>
    editNow(services, instructorId, [change], (records) =>
      presentOne(change, records, { instructorId, now: services.now() }),
    );

  api.post(
    `/${kind}`,
    {
      schema: { tags, body: z.looseObject({ id: idSchema.nullish() }), response: { 201: record } },
      config: { documentedBody: documentedFields.extend({ id: idSchema.optional() }) },
    },
    async ({ instructorId, body }, reply) => {
      const id = body.id ?? declaration.naturalId?.(readRecord(kind, body)) ?? newId();
      return reply.code(201).send(await saveAndPresent(instructorId, { kind, id, op: 'create', fields: body }));
    },
  );

  const querystring = (kind === 'classes' ? classListQuery : listQuery) as typeof classListQuery;
  const page = z.object({ items: z.array(record), nextCursor: z.string().nullable() });
  api.get(`/${kind}`, { schema: { tags, querystring, response: { 200: page } } }, async ({ instructorId, query }) => {
    const { memberId, from, to, limit, cursor } = query;
    const records = new RecordReader(services.storage.reader, instructorId);
    if (memberId && !(await records.row('members', memberId))) throw new Refusal('notFound');
    const after = cursor ? readCursor(cursor) : undefined;
    const rows = await records.page(kind, { of: memberId, from, to, after, limit: limit + 1 });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const items = await present(kind, rows.slice(0, limit), records, { instructorId, now: services.now() });
    return { items, nextCursor: last ? cursorAfter(last) : null };
  });

  api.get(`/${kind}/:id`, { schema: { tags, params, response: { 200: record } } }, ({ instructorId, params: { id } }) =>
    presentOne({ kind, id }, new RecordReader(services.storage.reader, instructorId), {
      instructorId,
      now: services.now(),
    }),
  );

  api.patch(
    `/${kind}/:id`,
    {
      schema: { tags, params, body: anyFields, response: { 200: record } },
      config: { documentedBody: documentedFields.partial() },
    },
    ({ instructorId, params: { id }, body }) => saveAndPresent(instructorId, { kind, id, op: 'update', fields: body }),
  );

  api.delete(`/${kind}/:id`, { schema: { tags, params, response: noContent } }, async (request, reply) => {
    await editNow(services, request.instructorId, [deleteOf(kind, request.params.id)], () => Promise.resolve());
    return reply.code(204).send();
  });
}
