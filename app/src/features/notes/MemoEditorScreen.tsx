import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { RecordForm } from '../../forms/RecordForm';
import type { ScreenOf } from '../../navigation/routes';
import { DeleteMenu } from '../members/DeleteMenu';
import { RichTextField } from './richText';

export function MemoEditorScreen({
  route: {
    params: { memberId, noteId, fix },
  },
}: ScreenOf<'MemoEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordForm
      kind="private-notes"
      id={noteId}
      fix={fix}
      draftName={`memo/${memberId}`}
      blank={{ memberId, kind: 'memo' }}
      title={t('sync.field.body')}
      subtitle={useOverview().nameOf(memberId)}
      actions={
        !!noteId && <DeleteMenu record={{ kind: 'private-notes', id: noteId }} warning={t('notes.deleteWarning')} />
      }
      toValues={({ body = '' }) => ({ body })}
      toFields={(values) => values}
    >
      <RichTextField name="body" label={t('sync.field.body')} />
    </RecordForm>
  );
}
