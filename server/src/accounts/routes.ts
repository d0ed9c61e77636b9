import { accountSchemas, instructorSchema, settingsSchema, signedInSchema, tokensSchema } from '@pilates/core';
import { anyFields, noContent, type Api } from '../http/api';
import { passwordRateLimit } from '../http/rateLimits';
import { editNow } from '../records/editBatch';
import type { Services } from '../services';
import { changePassword, deleteAccount, readInstructor, signIn, signUp } from './accounts';
import { confirmReset, requestReset } from './passwordReset';
import { endSession, refreshSession } from './sessions';

const tags = ['accounts'];

export function accountRoutes(api: Api, services: Services): void {
  const { storage, now } = services;
  const limited = { rateLimit: passwordRateLimit(services.config) };
  const open = { public: true };
  const openAndLimited = { ...open, ...limited };

  api.post(
    '/auth/sign-up',
    { config: openAndLimited, schema: { tags, body: accountSchemas.signUp, response: { 201: signedInSchema } } },
    async ({ body }, reply) => reply.code(201).send(await signUp(services, body)),
  );

  api.post(
    '/auth/sign-in',
    { config: openAndLimited, schema: { tags, body: accountSchemas.signIn, response: { 200: signedInSchema } } },
    ({ body }) => signIn(services, body),
  );

  api.post(
    '/auth/refresh',
    { config: open, schema: { tags, body: accountSchemas.refreshToken, response: { 200: tokensSchema } } },
    ({ body }) => storage.write((database) => refreshSession(database, body.refreshToken, now())),
  );

  api.post(
    '/auth/sign-out',
    { config: open, schema: { tags, body: accountSchemas.refreshToken, response: noContent } },
    async ({ body }, reply) => {
      await storage.write((database) => endSession(database, body.refreshToken));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/request-reset',
    { config: openAndLimited, schema: { tags, body: accountSchemas.requestReset, response: noContent } },
    async ({ body }, reply) => {
      await requestReset(services, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/confirm-reset',
    { config: openAndLimited, schema: { tags, body: accountSchemas.confirmReset, response: { 200: signedInSchema } } },
    ({ body }) => confirmReset(services, body),
  );

  api.post(
    '/auth/change-password',
    { config: limited, schema: { tags, body: accountSchemas.changePassword, response: noContent } },
    async ({ instructorId, sessionId, body }, reply) => {
      await changePassword(services, { instructorId, sessionId }, body);
      return reply.code(204).send();
    },
  );

  api.get('/me', { schema: { tags, response: { 200: instructorSchema } } }, ({ instructorId }) =>
    readInstructor(storage.reader, instructorId),
  );

  api.patch(
    '/me',
    {
      config: { documentedBody: settingsSchema.partial() },
      schema: { tags, body: anyFields, response: { 200: instructorSchema } },
    },
    async ({ instructorId: id, body: fields }) => {
      await editNow(services, id, [{ kind: 'settings', id, op: 'update', fields }], () => Promise.resolve());
      return readInstructor(storage.reader, id);
    },
  );

  api.delete(
    '/me',
    { config: limited, schema: { tags, body: accountSchemas.deleteAccount, response: noContent } },
    async ({ instructorId, body }, reply) => {
      await deleteAccount(services, instructorId, body.password);
      return reply.code(204).send();
    },
  );
}
