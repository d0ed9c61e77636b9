import { Refusal, Unreachable, type Problem } from '@pilates/core';
import type { TFunction } from 'i18next';
import { network } from '../platform/network';

export const problemMessage = (t: TFunction, { code, limit }: Problem): string => t(`problem.${code}`, { limit });

export function errorMessage(t: TFunction, error: unknown): string {
  if (error instanceof Refusal) return t(`error.${error.code}`);
  if (error instanceof Unreachable) return t(network.isOnline() ? 'error.unavailable' : 'error.noConnection');
  return t('error.device');
}
