import { fileURLToPath } from 'node:url';
import { mailFolderOf } from './accounts/mailer';
import { readConfig } from './config';
import { createServer } from './server';
import type { Services } from './services';

// The build puts the web app beside the bundled server.
const webRoot = fileURLToPath(new URL('web', import.meta.url));

/** Serves until it is told to stop, then finishes the requests under way. `prepare` runs before the first request. */
export async function serve(
  environment: NodeJS.ProcessEnv,
  prepare?: (services: Services) => Promise<void>,
): Promise<void> {
  try {
    const config = readConfig(environment);
    const { server, services } = await createServer(config, { webRoot });
    await prepare?.(services);
    const address = await server.listen({ host: config.host, port: config.port });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
    if (!config.smtpUrl) console.log(`SMTP_URL is not set, so mail is written to ${mailFolderOf(config)}`);
    console.log(`Pilates Instructor is at ${address}`);
  } catch (error) {
    console.error(error instanceof Error && !error.cause ? error.message : error);
    process.exit(1);
  }
}
