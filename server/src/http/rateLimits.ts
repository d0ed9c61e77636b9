import type { RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS, Refusal } from '@pilates/core';
import type { Config } from '../config';

const perMinute =
  (requests: number) =>
  ({ rateLimitScale }: Config): RateLimitOptions => ({
    max: Math.ceil(requests * rateLimitScale),
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () => new Refusal('rateLimited'),
  });

/** For each client address. */
export const generalRateLimit = perMinute(3000);

/** For each client address, on each route that takes a password or a reset code. */
export const passwordRateLimit = perMinute(30);
