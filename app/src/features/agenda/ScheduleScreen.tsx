import { addDays, localDate, mondayOf, type CalendarDate } from '@pilates/core';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocal } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { RowCard, Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { ClassRow } from './ClassRow';
import { readAgenda } from './readAgenda';
import { WeekGrid } from './WeekGrid';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const now = useNow();
  const isWide = useIsWide();
  const [chosen, setChosen] = useState<CalendarDate>();
  const date = chosen ?? localDate(now);
  const monday = mondayOf(date);
  const week = useLocal(readAgenda, monday, 7);
  const ofDay = week?.filter(({ startAt }) => localDate(startAt) === date);
  const weekButtons = (
    <>
      <Button
        look="bare"
        iconOnly
        icon={ChevronLeftIcon}
        label={t('agenda.previousWeek')}
        onPress={() => setChosen(addDays(date, -7))}
      />
      <Button label={t('tab.today')} onPress={() => setChosen(undefined)} />
      <Button
        look="bare"
        iconOnly
        icon={ChevronRightIcon}
        label={t('agenda.nextWeek')}
        onPress={() => setChosen(addDays(date, 7))}
      />
    </>
  );
  const dayTitle = format.date(date, 'withWeekday');
  const dayList = (
    <>
      {' '}
      {ofDay?.length === 0 && <Text color="muted">{t('agenda.noneThatDay')}</Text>}
      <RowCard>
        {ofDay?.map((lesson) => (
          <ClassRow key={lesson.id} lesson={lesson} now={now} />
        ))}
      </RowCard>
    </>
  );
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {' '}
      <Screen
        root
        title={format.date(date, 'month')}
        actions={weekButtons}
        footer={
          <Button
            look="primary"
            icon={PlusIcon}
            label={t('classes.add')}
            onPress={() => routes.navigate('ClassEditor', { date })}
          />
        }
      >
        <WeekGrid
          days={Array.from({ length: 7 }, (_, index) => addDays(monday, index))}
          selected={date}
          lessons={week ?? []}
          onSelect={setChosen}
        />
        {!isWide && <Section title={dayTitle}>{dayList}</Section>}
      </Screen>
      {isWide && (
        <Screen root title={dayTitle}>
          {dayList}
        </Screen>
      )}
    </View>
  );
}
