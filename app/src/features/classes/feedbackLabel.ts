import type { FeedbackProgress } from '@pilates/core';
import type { TFunction } from 'i18next';

export function feedbackLabel(t: TFunction, { done, written, expected }: FeedbackProgress): string {
  if (done) return t('classes.feedbackDone');
  return written > 0 ? t('classes.feedbackPart', { written, expected }) : t('classes.feedback');
}
