import { updateOf } from '@pilates/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceTimeZone } from '../../data/account';
import { useOverview } from '../../data/overview';
import { readRecordOf } from '../../data/useLocal';
import { useWorkspace } from '../../data/workspace';
import { speak } from '../../i18n/language';

/** The app follows her language, and her account follows the device's time zone. */
export function useAppliedSettings(): void {
  const { store, account } = useWorkspace();
  const { locale } = useOverview().settings;
  useEffect(() => void speak(locale), [locale]);

  // Not after each pull, or two devices in different zones would correct each other for ever.
  useEffect(() => {
    async function reportZone(): Promise<void> {
      const settings = await store.read((reader) => readRecordOf(reader, 'settings', account.id));
      const timeZone = deviceTimeZone();
      if (settings && settings.timeZone !== timeZone) await store.save([updateOf('settings', settings, { timeZone })]);
    }
    void reportZone();
    const foreground = AppState.addEventListener('change', (state) => void (state === 'active' && reportZone()));
    return () => foreground.remove();
  }, [store, account.id]);
}
