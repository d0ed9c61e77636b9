import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { useNow } from '../../data/useNow';
import { reminders } from '../../platform/reminders';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';

/** Says what keeps reminders from ringing, if anything does, and how to put that right. */
export function ReminderStatus(): ReactNode {
  const { t } = useTranslation();
  // She grants it elsewhere, so it is read again whenever she may have come back.
  const key = ['reminderPermission', useIsFocused(), useNow()];
  const { data: permission, mutate } = useSWR(key, () => reminders.permission(), { keepPreviousData: true });
  return (
    <>
      {permission === 'unasked' && (
        <Button
          label={t('account.allowReminders')}
          onPress={() => reminders.requestPermission().then(() => mutate())}
        />
      )}
      {permission === 'unsupported' && <Banner message={t('account.remindersUnsupported')} />}
      {permission === 'denied' && <Banner message={t('account.remindersDenied')} />}
      {permission === 'denied' && reminders.openSettings && (
        <Button label={t('account.openSettings')} onPress={reminders.openSettings} />
      )}
      {reminders.ringOnlyWhileOpen && (
        <Text variant="caption" color="muted">
          {t('account.remindersWhileOpen')}
        </Text>
      )}
    </>
  );
}
