import { listRecords, localDate, upcomingBookings, updateOf, type DeviceReader, type Note } from '@pilates/core';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { PendingBadge } from '../../data/PendingBadge';
import { useLocal, useRecord } from '../../data/useLocal';
import { useNow } from '../../data/useNow';
import { useSave } from '../../data/useSave';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Checkbox, Choices } from '../../ui/choices';
import { Card, Row, Section } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useClassTime } from '../classes/useClassTime';
import { AttendeeSwitch } from '../feedback/FeedbackEditorScreen';
import { FeedbackSummary } from '../feedback/FeedbackSummary';
import { readHistory } from '../feedback/readHistory';
import { Cautions } from '../members/Cautions';
import { useSummary } from '../packages/useBalances';
import { RichText } from './richText';

const readNotes = (reader: DeviceReader, memberId: string): Promise<Note[]> =>
  listRecords(reader, 'private-notes', { of: memberId, descending: true });

function NoteCard({ note, children }: { note: Note; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const save = useSave();
  const tick = (itemId: string, done: boolean): unknown =>
    save([
      updateOf('private-notes', note, {
        checklist: note.checklist.map((item) => (item.id === itemId ? { ...item, done } : item)),
      }),
    ]);
  return (
    <Card>
      <Row spread>
        <Text variant="caption" color="muted">
          {format.date(localDate(note.updatedAt))}
        </Text>
        <PendingBadge kind="private-notes" id={note.id} />
        <Button
          look="bare"
          iconOnly
          icon={PencilIcon}
          label={t('common.edit')}
          onPress={() =>
            routes.navigate(note.kind === 'memo' ? 'MemoEditor' : 'PrepEditor', {
              memberId: note.memberId,
              noteId: note.id,
            })
          }
        />
      </Row>
      {!!note.body && <RichText html={note.body} />}
      {!!note.plan && <Text>{note.plan}</Text>}
      {!!note.cautions && <Banner message={note.cautions} />}
      {note.checklist.map((item) => (
        <Checkbox key={item.id} label={item.text} checked={item.done} onChange={(done) => tick(item.id, done)} />
      ))}
      {children}
    </Card>
  );
}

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
