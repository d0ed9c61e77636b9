import { isUpcoming, localDate } from '@pilates/core';
import PlusIcon from 'lucide-react-native/icons/plus';
import SunIcon from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useLocal } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, RowCard } from '../../ui/layout';
import { EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Cautions } from '../members/Cautions';
import { ClassRow } from './ClassRow';
import { readAgenda, type AgendaEntry } from './readAgenda';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const { memberById } = useOverview();
  const now = useNow();
  const today = localDate(now);
  const agenda = useLocal(readAgenda, today, 1);
  const next = agenda?.find((lesson) => isUpcoming(lesson, now));
  const split = next && agenda ? agenda.indexOf(next) : Infinity;
  const rows = (lessons: AgendaEntry[] = []): ReactNode => (
    <RowCard>
      {lessons.map((lesson) => (
        <ClassRow key={lesson.id} lesson={lesson} now={now} />
      ))}
    </RowCard>
  );
  const addClass = { label: t('classes.add'), icon: PlusIcon, onPress: () => routes.navigate('ClassEditor') };
  return (
    <Screen
      root
      title={t('tab.today')}
      subtitle={format.date(today, 'withWeekday')}
      actions={!!agenda?.length && <Button iconOnly {...addClass} />}
    >
      {agenda?.length === 0 && (
        <EmptyState icon={SunIcon} title={t('agenda.noneToday')} action={<Button look="primary" {...addClass} />} />
      )}
      {rows(agenda?.slice(0, split))}
      {next && (
        <Card highlighted gap="xs">
          <Text variant="strong" color="accent">
            {t('members.nextClass')}
          </Text>
          <ClassRow lesson={next} now={now} />
          {next.attendees.map(({ memberId }) => (
            <Cautions key={memberId} member={memberById.get(memberId)} named={next.attendees.length > 1} />
          ))}
        </Card>
      )}
      {rows(agenda?.slice(split + 1))}
    </Screen>
  );
}
