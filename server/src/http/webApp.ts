import { sep } from 'node:path';
import staticFiles from '@fastify/static';
import { Refusal } from '@pilates/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const isScreenAddress = ({ method, url }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && !/^\/(api|assets)(\/|\?|$)/.test(url);

/** Serves the built web app, if there is one, and its page for the address of any screen. */
export async function serveWebApp(server: FastifyInstance, root: string | undefined): Promise<void> {
  server.setNotFoundHandler((request, reply) => {
    if (root === undefined || !isScreenAddress(request)) throw new Refusal('notFound');
    return reply.sendFile('index.html');
  });
  if (root === undefined) return;
  await server.register(staticFiles, {
    root,
    wildcard: false,
    cacheControl: false,
    setHeaders(response, path) {
      // An asset's name holds the hash of its content.
      const isAsset = path.startsWith(`${root}${sep}assets${sep}`);
      response.setHeader('cache-control', isAsset ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
