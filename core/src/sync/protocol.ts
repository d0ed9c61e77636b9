import * as z from 'zod';
import { operations, type Change } from '../edits/change';
import type { ErrorBody } from '../errors';
import { kindNames } from '../kinds/catalog';
import { timeZone } from '../kinds/settings';
import type { Row } from '../records/row';
import { id } from '../validation/fields';

export const MAX_EDITS_PER_PUSH = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
const MAX_CHANGES_PER_EDIT = 500;

const fields = z.record(z.string(), z.unknown());

// A phone's clock may be set to any year, and only differences between its readings are used.
const clockReading = z.iso.datetime({ offset: true });

const changeSchema = z.object({
  kind: z.enum(kindNames),
  id,
  op: z.enum(operations),
  fields: fields.optional(),
  baseVersion: z.int().min(0).optional(),
  seen: fields.optional(),
});

export const editSchema = z.object({
  id,
  madeAt: clockReading,
  timeZone: timeZone.optional(),
  changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_EDIT),
});

/** Edits are checked one by one afterwards, so that a bad one cannot hold up the rest. */
export const pushSchema = z.object({
  sentAt: clockReading,
  device: z.string().min(1).max(64).optional(),
  edits: z.array(z.looseObject({ id })).max(MAX_EDITS_PER_PUSH),
});

export interface PushedEdit {
  id: string;
  madeAt: string;
  timeZone?: string;
  changes: Change[];
}

export interface PushRequest {
  sentAt: string;
  device?: string;
  edits: PushedEdit[];
}

export type EditResult = { id: string; status: 'applied' } | { id: string; status: 'rejected'; error: ErrorBody };

export interface PushReply {
  results: EditResult[];
}

export type PulledChange = Row & { deleted?: true };

export interface PullReply {
  changes: PulledChange[];
  cursor: string;
  more: boolean;
  /** From 0 to 1: how far through the account's changes this page ends. */
  progress: number;
  serverTime: string;
}
