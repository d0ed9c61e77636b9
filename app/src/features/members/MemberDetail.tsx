import { ageOn, localDate, upcomingBookings, usableOn, type Member } from '@pilates/core';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '../../data/PendingBadge';
import { useNow } from '../../data/useNow';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row, RowCard } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useClassTime } from '../classes/useClassTime';
import { PackageBalance } from '../packages/PackageBalance';
import { useBalances, useSummary } from '../packages/useBalances';
import { Cautions } from './Cautions';

export function MemberDetail({ member, root }: { member: Member; root?: boolean }): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const classTime = useClassTime();
  const now = useNow();
  const { id: memberId, birthDate, heightCm } = member;
  const [next] = upcomingBookings(useSummary(memberId), now);
  const balances = useBalances(memberId);
  const usable = usableOn(balances ?? [], localDate(now));
  const shown = usable.length > 0 ? usable : (balances?.slice(-1) ?? []);
  const facts = [
    birthDate && t('members.age', { n: ageOn(localDate(now), birthDate) }),
    heightCm && t('members.height', { n: heightCm }),
    member.phone,
    member.goals,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Screen
      root={root}
      title={member.name}
      subtitle={member.reading}
      actions={
        <Button
          look="bare"
          iconOnly
          icon={PencilIcon}
          label={t('common.edit')}
          onPress={() => routes.navigate('MemberForm', { memberId })}
        />
      }
    >
      {!!facts && (
        <Text selectable color="muted">
          {facts}
        </Text>
      )}
      <PendingBadge kind="members" id={memberId} />
      <Cautions member={member} />
      <Card gap="md">
        <Row wrap spread>
          <Text color="muted">{t('members.nextClass')}</Text>
          <Text variant="strong">{next ? classTime(next) : t('members.noNextClass')}</Text>
        </Row>
        {next ? (
          <Button
            look="primary"
            label={t('members.prepareNext')}
            onPress={() => routes.navigate('PrivateSpace', { memberId, classId: next.id })}
          />
        ) : (
          <Button
            look="primary"
            label={t('classes.add')}
            onPress={() => routes.navigate('ClassEditor', { memberId })}
          />
        )}
        {shown.map((each) => (
          <PackageBalance key={each.id} balance={each} />
        ))}
      </Card>
      <RowCard>
        <ListRow
          icon={CalendarCheckIcon}
          title={t('notes.history')}
          onPress={() => routes.navigate('History', { memberId })}
        />
        <ListRow
          icon={MessageSquareTextIcon}
          title={t('notes.feedback')}
          onPress={() => routes.navigate('FeedbackList', { memberId })}
        />
        <ListRow
          icon={TicketIcon}
          title={t('members.packages')}
          value={balances && t('members.active', { n: usable.length })}
          onPress={() => routes.navigate('Packages', { memberId })}
        />
        <ListRow
          icon={NotebookPenIcon}
          title={t('notes.privateSpace')}
          onPress={() => routes.navigate('PrivateSpace', { memberId })}
        />
      </RowCard>
    </Screen>
  );
}
