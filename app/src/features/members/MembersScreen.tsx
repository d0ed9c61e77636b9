import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOverview } from '../../data/overview';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { MemberDetail } from './MemberDetail';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const isWide = useIsWide();
  const { members, memberById } = useOverview();
  const [wantsArchived, setWantsArchived] = useState(false);
  const [selectedId, setSelectedId] = useState('');
  const anyArchived = members.some(({ archived }) => archived);
  const showsArchived = wantsArchived && anyArchived;
  const shown = useMemo(() => members.filter(({ archived }) => archived === showsArchived), [members, showsArchived]);
  const selected = isWide && memberById.get(selectedId);
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <Screen
        root
        scroll={false}
        title={t(showsArchived ? 'sync.field.archived' : 'tab.members')}
        actions={
          anyArchived && (
            <Button
              look="plain"
              label={t(showsArchived ? 'tab.members' : 'sync.field.archived')}
              onPress={() => setWantsArchived(!showsArchived)}
            />
          )
        }
        footer={
          <Button
            look="primary"
            icon={PlusIcon}
            label={t('members.add')}
            onPress={() => routes.navigate('MemberForm')}
          />
        }
      >
        {members.length === 0 ? (
          <EmptyState icon={UsersIcon} title={t('members.first')} />
        ) : (
          <MemberList
            shown={shown}
            onPress={isWide ? setSelectedId : (memberId) => routes.navigate('MemberDetail', { memberId })}
          />
        )}
      </Screen>
      {selected && <MemberDetail key={selected.id} root member={selected} />}
    </View>
  );
}
