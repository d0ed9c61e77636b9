import { localDate, updateOf, type Note } from '@pilates/core';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '../../data/PendingBadge';
import { useSave } from '../../data/useSave';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Card, Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Text } from '../../ui/Text';
import { RichText } from './richText';

export function NoteCard({ note, children }: { note: Note; children?: ReactNode }): ReactNode {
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
