import type { Transport } from '@pilates/core';
import { network } from '../platform/network';
import { preferences } from '../platform/preferences';

const TIMEOUT_MS = 30_000;

export const serverAddress = (): string => network.fixedServerAddress ?? preferences.read('serverAddress') ?? '';

export const transport: Transport = async ({ method, path, body, accessToken }) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${serverAddress()}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    return {
      status: response.status,
      body: response.status === 204 ? undefined : ((await response.json()) as unknown),
    };
  } finally {
    clearTimeout(timer);
  }
};
