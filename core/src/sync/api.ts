import type { Tokens } from '../accounts/schemas';
import { errorCatalog, Refusal, type ErrorBody } from '../errors';
import type { Exclusive } from './locks';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  /** Under `/api`. */
  path: string;
  body?: unknown;
  accessToken?: string;
}

/** Sends one request, and rejects if no reply comes. */
export type Transport = (request: ApiRequest) => Promise<{ status: number; body: unknown }>;

export interface TokenKeeper {
  read(): Promise<Tokens | undefined>;
  write(tokens: Tokens): Promise<void>;
}

/** Nothing answered, or what answered was not our server: a proxy's error page, say. */
export class Unreachable extends Error {
  override name = 'Unreachable';
}

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && String(body.code) in errorCatalog;

export async function callApi<Reply>(transport: Transport, request: ApiRequest): Promise<Reply> {
  const { status, body } = await transport(request).catch((cause: unknown) => {
    throw new Unreachable('The server did not answer', { cause });
  });
  if (status < 300) return body as Reply;
  throw isErrorBody(body) ? new Refusal(body.code, body.fields) : new Unreachable(`Unexpected status ${status}`);
}

/** Calls the API as the signed-in instructor, renewing her access token when it has run out. */
export class SignedInApi {
  constructor(
    private readonly transport: Transport,
    private readonly tokens: TokenKeeper,
    private readonly exclusive: Exclusive,
  ) {}

  async call<Reply>(request: ApiRequest): Promise<Reply> {
    const { accessToken } = await this.currentTokens();
    try {
      return await callApi<Reply>(this.transport, { ...request, accessToken });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'notSignedIn')) throw error;
      return callApi<Reply>(this.transport, { ...request, accessToken: await this.renew(accessToken) });
    }
  }

  private async currentTokens(): Promise<Tokens> {
    const tokens = await this.tokens.read();
    if (!tokens) throw new Refusal('notSignedIn');
    return tokens;
  }

  private renew(expired: string): Promise<string> {
    return this.exclusive('tokens', async () => {
      const { accessToken, refreshToken } = await this.currentTokens();
      if (accessToken !== expired) return accessToken;
      const request = { method: 'POST', path: '/auth/refresh', body: { refreshToken } } as const;
      const renewed = await callApi<Tokens>(this.transport, request);
      await this.tokens.write(renewed);
      return renewed.accessToken;
    });
  }
}
