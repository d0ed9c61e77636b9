import { resolve } from 'node:path';
import * as z from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('./data'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Pilates Instructor <no-reply@localhost>'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
});

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  rateLimitScale: number;
}

/** Reads the settings, and throws an error that names any that are wrong. An empty one counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`Wrong settings:\n${z.prettifyError(result.error)}`);
  const { HOST, PORT, DATA_DIR, SMTP_URL, MAIL_FROM, RATE_LIMIT_SCALE } = result.data;
  return {
    host: HOST,
    port: PORT,
    dataDir: resolve(DATA_DIR),
    smtpUrl: SMTP_URL,
    mailFrom: MAIL_FROM,
    rateLimitScale: RATE_LIMIT_SCALE,
  };
}
