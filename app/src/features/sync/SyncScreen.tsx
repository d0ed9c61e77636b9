import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/workspace';
import type { ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { NoticeCard } from './NoticeCard';
import { RefusedCard } from './RefusedCard';
import { useSyncStatus } from './useSyncStatus';

export function SyncScreen({ navigation }: ScreenOf<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { notices, refused, headline, signInNeeded } = useSyncStatus();
  const action = signInNeeded
    ? { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }
    : { label: t('sync.now'), onPress: sync.request };
  return (
    <Screen title={t('account.sync')} footer={<Button look="primary" {...action} />}>
      <Banner tone={headline ? 'caution' : 'accent'} message={headline ?? t('sync.allSent')} />
      {refused.map((edit) => (
        <RefusedCard key={edit.id} edit={edit} />
      ))}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </Screen>
  );
}
