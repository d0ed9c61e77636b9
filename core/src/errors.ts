import type { FieldProblems } from './validation/problems';

/** Every way a request or an edit can be turned down. The app translates the code; the message is for API users. */
export const errorCatalog = {
  invalid: { status: 400, message: 'Some fields are not valid' },
  wrongLogin: { status: 401, message: 'Wrong email or password' },
  notSignedIn: { status: 401, message: 'Not signed in' },
  accountDeleted: { status: 401, message: 'This account was deleted' },
  notFound: { status: 404, message: 'No such record' },
  recordDeleted: { status: 404, message: 'The record was deleted' },
  ownerDeleted: { status: 404, message: 'The member or class that the record belongs to was deleted' },
  emailTaken: { status: 409, message: 'An account with this email already exists' },
  alreadyExists: { status: 409, message: 'The record already exists' },
  notAllowed: { status: 409, message: 'This kind of record cannot be changed that way' },
  packageBlocked: { status: 409, message: 'Package used up or expired' },
  packageOfOtherMember: { status: 409, message: 'The package belongs to another member' },
  statusMove: { status: 409, message: 'The class cannot move to that status' },
  revertTooLate: { status: 409, message: 'A status can be reverted only within 24 hours' },
  classCancelled: { status: 409, message: 'The class was cancelled' },
  notAttendee: { status: 409, message: 'The member is not in this class' },
  tooLarge: { status: 413, message: 'The request is too large' },
  rateLimited: { status: 429, message: 'Too many requests' },
  serverFault: { status: 500, message: 'The server failed' },
  storageUnavailable: { status: 503, message: 'Storage is unavailable' },
} as const;

export type ErrorCode = keyof typeof errorCatalog;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldProblems;
}

/** An expected "no", worded the same by the device and the server. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldProblems,
  ) {
    super(errorCatalog[code].message);
    this.name = 'Refusal';
  }

  get status(): number {
    return errorCatalog[this.code].status;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}

/** Turns a refusal into a value, for callers that carry on after one. Any other error stays thrown. */
export async function orRefusal<T>(attempt: Promise<T>): Promise<T | Refusal> {
  try {
    return await attempt;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
