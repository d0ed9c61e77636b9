import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newId } from '@pilates/core';
import { readConfig } from '../server/src/config';
import { createServer } from '../server/src/server';

export const PASSWORD = 'reformer springs';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** The real server on a SQLite file of its own, with a clock that starts at 07:00 on 6 January in Seoul. */
export async function startServer(environment: NodeJS.ProcessEnv = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pilates-'));
  const clock = { now: Date.parse('2027-01-05T22:00:00Z') };
  const config = readConfig({ DATA_DIR: dataDir, RATE_LIMIT_SCALE: '100', ...environment });
  const { server, services } = await createServer(config, { now: () => clock.now });

  const callWith = (accessToken?: string) => async (method: Method, path: string, payload?: object) => {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const reply = await server.inject({ method, url: `/api${path}`, payload, headers });
    return { status: reply.statusCode, headers: reply.headers, body: reply.body ? reply.json() : undefined };
  };

  async function signUp() {
    const email = `${newId()}@example.com`;
    const { body } = await callWith()('POST', '/auth/sign-up', { email, password: PASSWORD });
    const call = callWith(body.accessToken);
    async function create(kind: string, fields: object) {
      const reply = await call('POST', `/${kind}`, fields);
      if (reply.status !== 201) throw new Error(`Could not create ${kind}: ${JSON.stringify(reply.body)}`);
      return reply.body;
    }
    return { email, refreshToken: body.refreshToken, call, create };
  }

  async function close(): Promise<void> {
    await server.close();
    await rm(dataDir, { recursive: true });
  }

  return { services, clock, call: callWith(), callWith, signUp, close };
}
