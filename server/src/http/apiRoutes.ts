import rateLimit from '@fastify/rate-limit';
import { check, Refusal } from '@pilates/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { accountRoutes } from '../accounts/routes';
import { sessionOf } from '../accounts/sessions';
import { recordRoutes } from '../records/routes';
import type { Services } from '../services';
import { syncRoutes } from '../sync/routes';
import type { Api } from './api';
import { describeRoutes } from './openApi';
import { generalRateLimit } from './rateLimits';

function speakJson(api: FastifyInstance): void {
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const checked = check(schema, input ?? {});
    return checked.problems ? { error: new Refusal('invalid', checked.problems) } : checked;
  });
  // Replies are built from checked data, so their schemas only document them.
  api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  // Many clients label every request as JSON, even one with no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

function requireSignIn(api: FastifyInstance, { storage, now }: Services): void {
  api.decorateRequest('instructorId', '');
  api.decorateRequest('sessionId', '');
  // Any earlier, and a request without a token would be turned away before the rate limit had counted it.
  api.addHook('preParsing', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const session = await sessionOf(storage.reader, 'access', token, now());
    request.instructorId = session.instructorId;
    request.sessionId = session.sessionId;
  });
}

export async function apiRoutes(api: Api, services: Services): Promise<void> {
  speakJson(api);
  requireSignIn(api, services);
  await api.register(rateLimit, generalRateLimit(services.config));
  await describeRoutes(api);

  const health = { response: { 200: z.object({ status: z.literal('ok') }) } };
  api.get('/health', { config: { public: true, rateLimit: false }, schema: health }, () => ({ status: 'ok' as const }));
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => api.swagger());
  accountRoutes(api, services);
  recordRoutes(api, services);
  syncRoutes(api, services);
}
