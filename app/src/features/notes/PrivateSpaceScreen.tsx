import { listRecords, upcomingBookings, updateOf, type DeviceReader, type Note } from '@pilates/core';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useLocal, useRecord } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { useSave } from '../../data/useSave';
import type { ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/choices';
import { Card, Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { AttendeeSwitch } from '../classes/AttendeeSwitch';
import { useClassTime } from '../classes/useClassTime';
import { FeedbackSummary } from '../feedback/FeedbackSummary';
import { readHistory } from '../feedback/readHistory';
import { Cautions } from '../members/Cautions';
import { useSummary } from '../packages/useBalances';
import { NoteCard } from './NoteCard';

const readNotes = (reader: DeviceReader, memberId: string): Promise<Note[]> =>
  listRecords(reader, 'private-notes', { of: memberId, descending: true });

export function PrivateSpaceScreen({ route: { params }, navigation }: ScreenOf<'PrivateSpace'>): ReactNode {
  const { memberId } = params;
  const { t } = useTranslation();
  const { nameOf, memberById } = useOverview();
  const classTime = useClassTime();
  const save = useSave();
  const upcoming = upcomingBookings(useSummary(memberId), useNow()).slice(0, 4);
  const lesson = useRecord('classes', params.classId ?? upcoming[0]?.id);
  const notes = useLocal(readNotes, memberId) ?? [];
  const history = useLocal(readHistory, memberId) ?? [];
  const lastFeedback = history.find(({ feedback }) => feedback)?.feedback;
  const preps = notes.filter(({ kind }) => kind === 'prep');
  const planned = preps.filter(({ classId }) => lesson && classId === lesson.id);
  const spare = preps.filter(
    (note) =>
      !planned.includes(note) &&
      (!note.classId || history.some(({ id, status }) => id === note.classId && status === 'cancelled')),
  );
  const choosable = lesson && !upcoming.some(({ id }) => id === lesson.id) ? [lesson, ...upcoming] : upcoming;
  return (
    <Screen
      title={t('notes.privateSpace')}
      subtitle={nameOf(memberId)}
      footer={
        <Button
          icon={PlusIcon}
          label={t('notes.addMemo')}
          onPress={() => navigation.navigate('MemoEditor', { memberId })}
        />
      }
    >
      {lesson && (
        <AttendeeSwitch
          lesson={lesson}
          memberId={memberId}
          onChange={(chosen) => navigation.setParams({ memberId: chosen, classId: lesson.id })}
        />
      )}
      <Cautions member={memberById.get(memberId)} />
      {lastFeedback && (
        <Section title={t('notes.lastFeedback')}>
          <Card>
            <FeedbackSummary feedback={lastFeedback} />
          </Card>
        </Section>
      )}
      <Section title={t('notes.prep')}>
        <Choices
          label={t('classes.class')}
          options={choosable.map((each) => ({ value: each.id, label: classTime(each) }))}
          chosen={lesson?.id}
          onPress={(classId) => navigation.setParams({ classId })}
        />
        {lesson === null && (
          <Button label={t('classes.add')} onPress={() => navigation.navigate('ClassEditor', { memberId })} />
        )}
        {planned.map((note) => (
          <NoteCard key={note.id} note={note} />
        ))}
        {lesson && planned.length === 0 && (
          <Button
            look="primary"
            label={t('notes.writePrep')}
            onPress={() => navigation.navigate('PrepEditor', { memberId, classId: lesson.id })}
          />
        )}
        {spare.map((note) => (
          <NoteCard key={note.id} note={note}>
            {lesson && (
              <Button
                label={t('notes.reuse')}
                onPress={() => save([updateOf('private-notes', note, { classId: lesson.id })])}
              />
            )}
          </NoteCard>
        ))}
      </Section>
      {notes.length > preps.length && (
        <Section title={t('notes.memos')}>
          {notes
            .filter(({ kind }) => kind === 'memo')
            .map((note) => (
              <NoteCard key={note.id} note={note} />
            ))}
        </Section>
      )}
    </Screen>
  );
}
