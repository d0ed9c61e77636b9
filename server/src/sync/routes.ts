import { editSchema, idSchema, instantSchema, kindNames, MAX_PUSH_BYTES, pushSchema } from '@pilates/core';
import * as z from 'zod';
import { anyFields, errorSchema, type Api } from '../http/api';
import type { Services } from '../services';
import { RecordReader } from '../storage/recordReader';
import { RecordWriter } from '../storage/recordWriter';
import { firstLook, pullPage } from './pull';
import { applyPush } from './push';

const tags = ['sync'];

const results = z.array(
  z.object({ id: idSchema, status: z.enum(['applied', 'rejected']), error: errorSchema.optional() }),
);

const changes = z.array(
  z.object({
    kind: z.enum(kindNames),
    id: idSchema,
    version: z.int(),
    stamps: anyFields,
    fields: anyFields.optional(),
    deleted: z.literal(true).optional(),
  }),
);

const pullReply = z.object({
  changes,
  cursor: z.string(),
  more: z.boolean(),
  progress: z.number(),
  serverTime: instantSchema,
});

export function syncRoutes(api: Api, { storage, now }: Services): void {
  api.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: { tags, body: pushSchema, response: { 200: z.object({ results }) } },
      config: { documentedBody: pushSchema.extend({ edits: z.array(editSchema) }) },
    },
    async ({ instructorId, body }) => {
      const receivedAt = now();
      return {
        results: await storage.write((database) =>
          applyPush(new RecordWriter(database, instructorId), body, receivedAt),
        ),
      };
    },
  );

  const cursor = z
    .string()
    .regex(/^\d{0,15}$/)
    .default('');
  api.get(
    '/sync/pull',
    { schema: { tags, querystring: z.object({ cursor }), response: { 200: pullReply as z.ZodType } } },
    async ({ instructorId, query }, reply) => {
      const page = await pullPage(new RecordReader(storage.reader, instructorId), Number(query.cursor), now());
      return reply.type('application/json').send(page);
    },
  );

  const period = z.object({ from: instantSchema, to: instantSchema });
  api.get(
    '/sync/first-look',
    { schema: { tags, querystring: period, response: { 200: z.object({ changes }) } } },
    async ({ instructorId, query }) => ({
      changes: await firstLook(new RecordReader(storage.reader, instructorId), query),
    }),
  );
}
