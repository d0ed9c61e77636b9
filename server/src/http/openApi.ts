import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from './api';

/** Describes the routes registered after it, from their own schemas. */
export async function describeRoutes(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pilates Instructor API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema = {}, route } = input;
      const body = route.config?.documentedBody ?? schema.body;
      const response = { ...(schema.response as object), default: errorSchema };
      const security = route.config?.public ? [] : [{ accessToken: [] }];
      return jsonSchemaTransform({ ...input, schema: { ...schema, body, response, security } });
    },
  });
}
