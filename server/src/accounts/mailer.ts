import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '@pilates/core';
import nodemailer from 'nodemailer';
import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends in the background, so that a reply's timing does not show whether there was anyone to write to. */
  post(mail: Mail): void;
  /** Resolves when everything posted so far has been sent or has failed. */
  flush(): Promise<void>;
}

export const mailFolderOf = ({ dataDir }: Config): string => join(dataDir, 'mail');

/** Plain text, so that whoever runs the server can read the code without a mail program. */
async function writeToFolder(folder: string, { to, subject, text }: Mail): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${Date.now()}-${newId()}.txt`), `To: ${to}\nSubject: ${subject}\n\n${text}`);
}

export function createMailer(config: Config, onFailure: (error: unknown) => void): Mailer {
  const smtp = config.smtpUrl === undefined ? undefined : nodemailer.createTransport(config.smtpUrl);
  let posted: Promise<unknown> = Promise.resolve();
  return {
    post(mail) {
      const sending = smtp
        ? smtp.sendMail({ from: config.mailFrom, ...mail })
        : writeToFolder(mailFolderOf(config), mail);
      posted = Promise.all([posted, sending.catch(onFailure)]).then(() => undefined);
    },
    async flush() {
      await posted;
    },
  };
}
