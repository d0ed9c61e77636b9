import type * as z from 'zod';
import { Refusal } from '../errors';

export type ProblemCode =
  | 'required'
  | 'invalid'
  | 'tooShort'
  | 'tooLong'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooMany'
  | 'notNumber'
  | 'notWhole'
  | 'email'
  | 'phone'
  | 'date'
  | 'future'
  | 'beforeStart'
  | 'duplicate'
  | 'fixed'
  | 'wrongPassword'
  | 'wrongCode'
  | 'emailTaken'
  | 'packageBlocked';

export interface Problem {
  code: ProblemCode;
  /** The bound that the value passed. */
  limit?: number;
}

/** Problems by dotted path, such as `attendees.0.packageId`. */
export type FieldProblems = Record<string, Problem>;

/** Options for a zod refinement that reports the given problem. */
export const reportAs = (code: ProblemCode, path?: string): { params: Problem; path?: string[] } => ({
  params: { code },
  ...(path && { path: [path] }),
});

export const invalidField = (path: string, code: ProblemCode): Refusal => new Refusal('invalid', { [path]: { code } });

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.input === undefined && issue.code !== 'custom') return { code: 'required' };
  switch (issue.code) {
    case 'custom':
      return (issue.params as Problem | undefined) ?? { code: 'invalid' };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') return { code: 'tooSmall', limit };
      return limit === 1 || issue.input === '' ? { code: 'required' } : { code: 'tooShort', limit };
    }
    case 'too_big': {
      const code = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooLarge';
      return { code, limit: Number(issue.maximum) };
    }
    case 'invalid_type':
      return { code: issue.expected === 'int' ? 'notWhole' : issue.expected === 'number' ? 'notNumber' : 'invalid' };
    case 'invalid_format':
      if (issue.input === '') return { code: 'required' };
      return { code: issue.format === 'email' ? 'email' : issue.format.startsWith('date') ? 'date' : 'invalid' };
    default:
      return { code: 'invalid' };
  }
}

export type Checked<T> = { value: T; problems?: undefined } | { problems: FieldProblems };

export function check<T>(schema: z.ZodType<T>, input: unknown, pathPrefix: string[] = []): Checked<T> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  // Asking for inputs takes zod off its fast path, so only a failure pays for it.
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  const problems: FieldProblems = {};
  for (const issue of issues) problems[[...pathPrefix, ...issue.path].join('.')] ??= problemOf(issue);
  return { problems };
}

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const checked = check(schema, input);
  if (checked.problems) throw new Refusal('invalid', checked.problems);
  return checked.value;
}
