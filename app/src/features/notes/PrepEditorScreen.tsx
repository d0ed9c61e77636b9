import { newId, type ChecklistItem } from '@pilates/core';
import { useField } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { Field, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import type { ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { Column, Row } from '../../ui/layout';
import { DeleteMenu } from '../members/DeleteMenu';

function ChecklistField(): ReactNode {
  const { t } = useTranslation();
  const [{ value: items }, , { setValue }] = useField<ChecklistItem[]>('checklist');
  return (
    <Field name="checklist" label={t('sync.field.checklist')}>
      {items.map((item, index) => (
        <Row key={item.id}>
          <Column grow>
            <Input
              label={t('notes.item', { n: index + 1 })}
              value={item.text}
              onChangeText={(text) => void setValue(items.map((each) => (each === item ? { ...item, text } : each)))}
            />
          </Column>
          <Button
            look="bare"
            iconOnly
            icon={XIcon}
            label={t('common.delete')}
            onPress={() => setValue(items.filter((each) => each !== item))}
          />
        </Row>
      ))}
      <Button
        icon={PlusIcon}
        label={t('notes.add')}
        onPress={() => setValue([...items, { id: newId(), text: '', done: false }])}
      />
    </Field>
  );
}

export function PrepEditorScreen({
  route: {
    params: { memberId, classId, noteId, fix },
  },
}: ScreenOf<'PrepEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordForm
      kind="private-notes"
      id={noteId}
      fix={fix}
      draftName={`${memberId}/${classId ?? ''}`}
      blank={{ memberId, classId, kind: 'prep' }}
      title={t('notes.prep')}
      subtitle={useOverview().nameOf(memberId)}
      actions={
        !!noteId && <DeleteMenu record={{ kind: 'private-notes', id: noteId }} warning={t('notes.deleteWarning')} />
      }
      toValues={({ plan = '', cautions = '', checklist = [] }) => ({ plan, cautions, checklist })}
      toFields={(values) => ({ ...values, checklist: values.checklist.filter(({ text }) => text.trim()) })}
    >
      <TextField multiline name="plan" label={t('sync.field.plan')} />
      <TextField multiline name="cautions" label={t('notes.cautions')} />
      <ChecklistField />
    </RecordForm>
  );
}
