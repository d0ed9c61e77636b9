import { unique } from '@pilates/core';
import { useField, useFormikContext } from 'formik';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, TextField } from '../../forms/fields';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/choices';
import { Input } from '../../ui/Input';
import { Column, Row } from '../../ui/layout';

export function ExercisesField(): ReactNode {
  const { t } = useTranslation();
  const {
    values: { exercises, typing },
    setValues,
  } = useFormikContext<{ exercises: string[]; typing: string }>();
  const set = (next: string[], text: string): unknown =>
    setValues((values) => ({ ...values, exercises: unique(next), typing: text }));
  const add = (): unknown => typing.trim() && set([...exercises, typing.trim()], '');
  const label = t('sync.field.exercises');
  return (
    <Field name="exercises" label={label}>
      <Row wrap>
        {exercises.map((tag) => (
          <Button
            key={tag}
            icon={XIcon}
            label={tag}
            onPress={() =>
              set(
                exercises.filter((each) => each !== tag),
                typing,
              )
            }
          />
        ))}
      </Row>
      <Row>
        <Column grow>
          <Input label={label} value={typing} onChangeText={(text) => set(exercises, text)} onSubmitEditing={add} />
        </Column>
        <Button label={t('notes.add')} onPress={add} />
      </Row>
    </Field>
  );
}

export function PainField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<boolean>('pain');
  return (
    <>
      <Checkbox label={t('sync.field.pain')} checked={value} onChange={setValue} />
      {value && <TextField multiline name="painNote" label={t('sync.field.painNote')} />}
    </>
  );
}
