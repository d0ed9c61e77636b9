import { feedbackIdOf, feedbackProgress, ratings } from '@pilates/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useLocal, useRecord } from '../../data/useLocal';
import { ChoiceField, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import { MissingScreen } from '../../navigation/MissingScreen';
import type { ScreenOf } from '../../navigation/routes';
import { AttendeeSwitch } from '../classes/AttendeeSwitch';
import { ExercisesField, PainField } from './fields';
import { readFeedbackOf } from './readFeedbackOf';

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
