import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import { createMailer } from './accounts/mailer';
import type { Config } from './config';
import { apiRoutes } from './http/apiRoutes';
import { describeForLog, replyWithError } from './http/errors';
import { securityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';
import { openSqlite } from './storage/sqlite';

export interface ServerOptions {
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
  now?: () => number;
}

/** Opens and migrates the storage, and returns a server that is ready to listen. Closing it closes the rest. */
export async function createServer(
  config: Config,
  { webRoot, now = Date.now }: ServerOptions = {},
): Promise<{ server: FastifyInstance; services: Services }> {
  const server = fastify({ logger: { level: 'warn' }, frameworkErrors: replyWithError });
  const mailer = createMailer(config, (error) =>
    server.log.error({ failure: describeForLog(error) }, 'Mail was not sent'),
  );
  const services = { config, storage: await openSqlite(config.dataDir), mailer, now };
  server.addHook('onClose', async () => {
    await mailer.flush();
    await services.storage.close();
  });

  server.setErrorHandler(replyWithError);
  await server.register(helmet, securityHeaders);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register((api) => apiRoutes(api.withTypeProvider(), services), { prefix: '/api' });
  await serveWebApp(server, webRoot);
  return { server, services };
}
