import type { Change } from '@pilates/core';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../i18n/messages';
import { useAsk } from '../ui/questions';
import { useWorkspace } from './workspace';

/** Saves an edit made outside a form, tells her if that failed, and resolves to whether it was saved. */
export function useSave(): (changes: readonly Change[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const ask = useAsk();
  return (changes) =>
    store.save(changes).then(
      () => true,
      (error: unknown) => {
        ask({ title: t('common.notSaved'), message: errorMessage(t, error) });
        return false;
      },
    );
}
