import { reminderLeadTimes, updateOf, type SettingsFields } from '@pilates/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveAccount } from '../../data/account';
import { useOverview } from '../../data/overview';
import { useSave } from '../../data/useSave';
import { useWorkspace } from '../../data/workspace';
import { languageOptions } from '../../i18n/language';
import { useRoutes } from '../../navigation/routes';
import { Choices } from '../../ui/choices';
import { RowCard, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useAsk } from '../../ui/questions';
import { Screen } from '../../ui/Screen';
import { ReminderStatus } from '../reminders/ReminderStatus';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, store } = useWorkspace();
  const { settings } = useOverview();
  const routes = useRoutes();
  const save = useSave();
  const ask = useAsk();
  const change = (values: Partial<SettingsFields>): Promise<boolean> => save([updateOf('settings', settings, values)]);
  const leadTimes = reminderLeadTimes.map((n) => ({
    value: n,
    label: n === 0 ? t('account.atStart') : t('account.minutesBefore', { n }),
  }));

  async function askToSignOut(): Promise<void> {
    const edits = await store.read((reader) => Promise.all([reader.entries('outbox'), reader.entries('refused')]));
    const n = edits.flat().filter(({ acknowledged }) => !acknowledged).length;
    ask({
      title: t('account.signOut'),
      message: n > 0 ? t('account.signOutLoses', { n }) : t('account.signOutWipes'),
      answers: [{ label: t('account.signOut'), danger: true, onPress: () => leaveAccount(account) }],
    });
  }

  return (
    <Screen root title={t('tab.settings')}>
      <RowCard>
        <ListRow
          icon={UserRound}
          title={settings.displayName ?? t('account.displayName')}
          subtitle={account.email}
          onPress={() => routes.navigate('DisplayName')}
        />
      </RowCard>
      <Section title={t('account.language')}>
        <Choices
          label={t('account.language')}
          options={languageOptions}
          chosen={settings.locale}
          onPress={(locale) => change({ locale })}
        />
      </Section>
      <Section title={t('account.reminder')}>
        <Choices
          label={t('account.reminder')}
          options={leadTimes}
          chosen={settings.reminderMinutes}
          onPress={(reminderMinutes) => change({ reminderMinutes })}
        />
        <ReminderStatus />
      </Section>
      <RowCard>
        <ListRow icon={RefreshCw} title={t('account.sync')} onPress={() => routes.navigate('Sync')} />
        <ListRow
          icon={KeyRound}
          title={t('account.changePassword')}
          onPress={() => routes.navigate('ChangePassword')}
        />
        <ListRow icon={LogOut} title={t('account.signOut')} onPress={askToSignOut} />
        <ListRow icon={UserX} title={t('account.deleteAccount')} onPress={() => routes.navigate('DeleteAccount')} />
      </RowCard>
    </Screen>
  );
}
