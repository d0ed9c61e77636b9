import { Refusal } from '@pilates/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isStorageError } from '../storage/sqlite';

/** An error without its message, which can quote what a user typed. */
export function describeForLog(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { type: error.name, code: 'code' in error ? error.code : undefined, frames };
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isStorageError(error)) return new Refusal('storageUnavailable');
  if (error.statusCode === 413) return new Refusal('tooLarge');
  return new Refusal(error.statusCode && error.statusCode < 500 ? 'invalid' : 'serverFault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalFor(error);
  if (status >= 500) request.log.error({ failure: describeForLog(error), route: request.routeOptions.url });
  void reply.code(status).send(body);
}
