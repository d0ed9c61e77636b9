import {
  classTypes,
  conflictsWith,
  DAY_MS,
  equipmentKinds,
  HOUR_MS,
  listRecords,
  localDate,
  localInstant,
  localTime,
  readTypedNumber,
  toInstant,
  type AnyFields,
  type Attendee,
  type CalendarDate,
  type Class,
  type ClassFields,
  type ClassType,
  type ClockTime,
  type DeviceReader,
  type Equipment,
} from '@pilates/core';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { readRecordOf, useLocal, useRecord } from '../../data/useLocal';
import { ChoiceField, PickerField, TextField } from '../../forms/fields';
import { RecordForm } from '../../forms/RecordForm';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { reminders } from '../../platform/reminders';
import { Banner } from '../../ui/notices';
import { AttendeesField, readAttendee } from './AttendeesField';
import { attendeeNames } from './describeClass';

interface ClassValues {
  attendees: Attendee[];
  date: CalendarDate;
  time: ClockTime;
  durationMin: string;
  type: ClassType;
  equipment: Equipment[];
}

const startAtOf = ({ date, time }: ClassValues): string =>
  /^\d{4}-/.test(date) && time ? localInstant(date, time) : '';

function toValues({
  attendees = [],
  startAt = '',
  durationMin = 50,
  type = 'private',
  equipment = [],
}: Partial<ClassFields>): ClassValues {
  return {
    attendees,
    date: localDate(startAt),
    time: localTime(startAt),
    durationMin: String(durationMin),
    type,
    equipment,
  };
}

function toFields(values: ClassValues): AnyFields {
  const { attendees, type, equipment } = values;
  return {
    attendees,
    type,
    equipment,
    startAt: startAtOf(values),
    durationMin: readTypedNumber(values.durationMin) ?? NaN,
  };
}

async function readBlank(
  reader: DeviceReader,
  date: string | undefined,
  memberId: string | undefined,
  rebook: string | undefined,
): Promise<Partial<ClassFields>> {
  const nextHour = Date.now() + HOUR_MS;
  const day = date ?? localDate(nextHour);
  const cancelled = await readRecordOf(reader, 'classes', rebook);
  const memberIds = cancelled?.attendees.map((attendee) => attendee.memberId) ?? (memberId ? [memberId] : []);
  const attendees = await Promise.all(memberIds.map((each) => readAttendee(reader, each, day)));
  return {
    attendees,
    startAt: localInstant(day, `${localTime(nextHour).slice(0, 2)}:00`),
    type: cancelled?.type,
    equipment: cancelled?.equipment,
    durationMin: cancelled?.durationMin,
  };
}

const readNearby = (reader: DeviceReader, startAt: string): Promise<Class[]> =>
  startAt
    ? listRecords(reader, 'classes', {
        from: toInstant(Date.parse(startAt) - DAY_MS),
        to: toInstant(Date.parse(startAt) + DAY_MS),
      })
    : Promise.resolve([]);

function TimeConflicts({ classId }: { classId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useOverview();
  const { values } = useFormikContext<ClassValues>();
  const slot = { startAt: startAtOf(values), durationMin: readTypedNumber(values.durationMin) ?? 0 };
  const others = useLocal(readNearby, slot.startAt)?.filter((other) => other.id !== classId) ?? [];
  return conflictsWith(slot, others).map((other) => (
    <Banner
      key={other.id}
      message={t('classes.conflict', { time: format.time(other.startAt), names: attendeeNames(other, nameOf) })}
    />
  ));
}

export function ClassEditorScreen({ route }: ScreenOf<'ClassEditor'>): ReactNode {
  const { classId, date, memberId, rebook, fix } = route.params ?? {};
  const { t } = useTranslation();
  const routes = useRoutes();
  const blank = useLocal(readBlank, date, memberId, rebook);
  const lesson = useRecord('classes', classId);
  function onSaved(): void {
    void reminders
      .permission()
      .then((permission) => (permission === 'unasked' ? reminders.requestPermission() : undefined));
    routes.goBack();
  }
  if (!blank) return null;
  return (
    <RecordForm
      kind="classes"
      id={classId}
      fix={fix}
      blank={blank}
      draftName={[date, memberId, rebook].join()}
      title={t(classId ? 'classes.edit' : 'classes.add')}
      toValues={toValues}
      toFields={toFields}
      onSaved={onSaved}
    >
      <AttendeesField saved={lesson?.attendees ?? []} />
      <PickerField mode="date" name="date" errorPath="startAt" label={t('classes.date')} />
      <PickerField mode="time" name="time" label={t('sync.field.startAt')} />
      <TextField name="durationMin" label={t('sync.field.durationMin')} inputMode="numeric" />
      <TimeConflicts classId={classId} />
      <ChoiceField
        name="type"
        label={t('sync.field.type')}
        options={classTypes.map((value) => ({ value, label: t(`classType.${value}`) }))}
      />
      <ChoiceField
        name="equipment"
        label={t('sync.field.equipment')}
        options={equipmentKinds.map((value) => ({ value, label: t(`equipment.${value}`) }))}
      />
    </RecordForm>
  );
}
