import { feedbackIdOf, feedbackProgress, ratings, unique, type Class } from '@pilates/core';
import { useField, useFormikContext } from 'formik';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useLocal, useRecord } from '../../data/useLocal';
import { ChoiceField, Field, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import { MissingScreen } from '../../navigation/MissingScreen';
import type { ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Checkbox, Choices } from '../../ui/choices';
import { Input } from '../../ui/Input';
import { Column, Row } from '../../ui/layout';
import { readFeedbackOf } from '../classes/ClassDetailScreen';

function ExercisesField(): ReactNode {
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

function PainField(): ReactNode {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<boolean>('pain');
  return (
    <>
      <Checkbox label={t('sync.field.pain')} checked={value} onChange={setValue} />
      {value && <TextField multiline name="painNote" label={t('sync.field.painNote')} />}
    </>
  );
}

export function AttendeeSwitch({
  lesson,
  memberId,
  onChange,
}: {
  lesson: Class;
  memberId: string;
  onChange: (memberId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { nameOf } = useOverview();
  const options = lesson.attendees.map((each) => ({ value: each.memberId, label: nameOf(each.memberId) }));
  return (
    options.length > 1 && (
      <Choices label={t('sync.field.attendees')} options={options} chosen={memberId} onPress={onChange} />
    )
  );
}

export function FeedbackEditorScreen({ route: { params }, navigation }: ScreenOf<'FeedbackEditor'>): ReactNode {
  const { classId, fix } = params;
  const { t } = useTranslation();
  const { nameOf } = useOverview();
  const lesson = useRecord('classes', classId);
  const written = useLocal(readFeedbackOf, classId);
  const awaiting = lesson && written ? feedbackProgress(lesson, written).awaiting : undefined;
  const memberId = params.memberId ?? (awaiting && (awaiting[0] ?? lesson?.attendees[0]?.memberId));
  // Pinned, so that a sync cannot move the form to another attendee.
  useEffect(() => navigation.setParams({ memberId }), [navigation, memberId]);
  if (!lesson || !written || !memberId) return lesson === null && <MissingScreen />;
  const next = awaiting?.find((each) => each !== memberId);
  return (
    <RecordForm
      key={memberId}
      kind="class-feedback"
      fix={fix}
      id={written.find((each) => each.memberId === memberId)?.id ?? feedbackIdOf({ classId, memberId })}
      blank={{ classId, memberId, exercises: [], pain: false }}
      title={t('notes.feedback')}
      subtitle={nameOf(memberId)}
      submitLabel={t(lesson.status === 'scheduled' ? 'notes.saveAndComplete' : 'common.save')}
      onSaved={() => (next ? navigation.setParams({ memberId: next, fix: undefined }) : navigation.goBack())}
      toValues={({
        exercises = [],
        rating,
        wentWell = '',
        improve = '',
        pain = false,
        painNote = '',
        homework = '',
      }) => ({ exercises, typing: '', rating: rating ?? '', wentWell, improve, pain, painNote, homework })}
      toFields={({ typing, ...values }) => ({
        ...values,
        painNote: values.pain ? values.painNote : '',
        exercises: [...values.exercises, typing.trim()].filter(Boolean),
      })}
    >
      <AttendeeSwitch
        lesson={lesson}
        memberId={memberId}
        onChange={(chosen) => navigation.setParams({ memberId: chosen, fix: undefined })}
      />
      <ExercisesField />
      <ChoiceField
        name="rating"
        label={t('sync.field.rating')}
        options={ratings.map((value) => ({ value, label: String(value) }))}
      />
      <TextField multiline name="wentWell" label={t('sync.field.wentWell')} />
      <TextField multiline name="improve" label={t('sync.field.improve')} />
      <PainField />
      <TextField multiline name="homework" label={t('sync.field.homework')} />
    </RecordForm>
  );
}
