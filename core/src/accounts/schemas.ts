import * as z from 'zod';
import { settingsSchema } from '../kinds/settings';
import { email, id, instant } from '../validation/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 10;

const accountEmail = email.transform((address) => address.toLowerCase());

// One password can arrive as different code points from different keyboards.
const password = z.string().normalize('NFKC').max(128);
const currentPassword = password.min(1);
const newPassword = password.min(MIN_PASSWORD_LENGTH);

const { displayName, locale, timeZone } = settingsSchema.shape;

export const accountSchemas = {
  signUp: z.object({
    email: accountEmail,
    password: newPassword,
    displayName: z.preprocess((name) => (typeof name === 'string' && name.trim()) || undefined, displayName),
    locale,
    timeZone,
  }),
  signIn: z.object({ email: accountEmail, password: currentPassword }),
  refreshToken: z.object({ refreshToken: z.string().min(1).max(200) }),
  changePassword: z.object({ currentPassword, newPassword }),
  requestReset: z.object({ email: accountEmail }),
  confirmReset: z.object({
    email: accountEmail,
    code: z.string().normalize('NFKC').trim().min(1).max(50),
    password: newPassword,
  }),
  deleteAccount: z.object({ password: currentPassword }),
};

export const instructorSchema = settingsSchema.extend({ id, email: z.string(), createdAt: instant });
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const signedInSchema = tokensSchema.extend({ instructor: instructorSchema });

export type Instructor = z.infer<typeof instructorSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
