import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    instructorId: string;
    sessionId: string;
  }

  interface FastifyContextConfig {
    /** Every route under /api needs a token unless it says this. */
    public?: boolean;
    /** What OpenAPI shows for a body that the rules check themselves, later than the route's own schema. */
    documentedBody?: z.ZodType;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const anyFields = z.record(z.string(), z.unknown());

export const noContent = { 204: z.undefined() };

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.object({ code: z.string(), limit: z.number().optional() })).optional(),
});
