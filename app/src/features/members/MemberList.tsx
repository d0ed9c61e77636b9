import {
  balancesOf,
  localDate,
  memberSearch,
  sessionsLeft,
  sortByName,
  upcomingBookings,
  type DeviceReader,
  type Member,
  type MemberSummary,
} from '@pilates/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useOverview } from '../../data/overview';
import { PendingBadge } from '../../data/PendingBadge';
import { useLocal } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { Input } from '../../ui/Input';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useClassTime } from '../classes/useClassTime';

interface MemberListProps {
  shown: Member[];
  onPress: (memberId: string) => void;
}

const readSummaries = async (reader: DeviceReader): Promise<Record<string, MemberSummary>> =>
  Object.fromEntries((await reader.entries('summaries')).map((summary) => [summary.memberId, summary]));

export function MemberList({ shown, onPress }: MemberListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { nameOf, firstPull } = useOverview();
  const classTime = useClassTime();
  const now = useNow();
  const summaries = useLocal(readSummaries);
  const [query, setQuery] = useState('');
  const search = useMemo(() => memberSearch(sortByName(shown, i18n.language)), [shown, i18n.language]);

  function row({ id }: Member): ReactNode {
    const [next] = upcomingBookings(summaries?.[id], now);
    const balances = firstPull === 1 ? balancesOf(summaries?.[id], localDate(now)) : [];
    const left = balances.length > 0 ? t('members.left', { n: sessionsLeft(balances, localDate(now)) }) : undefined;
    return (
      <ListRow
        title={nameOf(id)}
        subtitle={next ? classTime(next) : t('members.noNextClass')}
        value={left}
        onPress={() => onPress(id)}
      >
        <PendingBadge kind="members" id={id} />
      </ListRow>
    );
  }

  return (
    <>
      <Input
        label={t('members.search')}
        placeholder={t('members.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <FlatList
        data={search(query)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <>{row(item)}</>}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="muted">{t('members.noMatch')}</Text>}
      />
    </>
  );
}
