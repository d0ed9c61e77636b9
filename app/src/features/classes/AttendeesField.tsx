import {
  balancesOf,
  isBookedOut,
  isUsableOn,
  localDate,
  MAX_ATTENDEES,
  typeForAttendees,
  usableOn,
  type Attendee,
  type CalendarDate,
  type ClassType,
  type DeviceReader,
} from '@pilates/core';
import { useField, useFormikContext } from 'formik';
import PlusIcon from 'lucide-react-native/icons/plus';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useWorkspace } from '../../data/workspace';
import { Field, useFieldError } from '../../forms/fields';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/choices';
import { Card, Column, Row } from '../../ui/layout';
import { Banner } from '../../ui/notices';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { MemberList } from '../members/MemberList';
import { describeBalance } from '../packages/PackageBalance';
import { useBalances } from '../packages/useBalances';

function AttendeeCard({
  index,
  attendee,
  original,
  onChange,
}: {
  index: number;
  attendee: Attendee;
  original?: Attendee;
  onChange: (attendee?: Attendee) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const name = useOverview().nameOf(attendee.memberId);
  const [{ value: date }] = useField<string>('date');
  const balances = useBalances(attendee.memberId) ?? [];
  const error = useFieldError(`attendees.${index}`);
  const offered = balances.filter(
    (each) => isUsableOn(each, date) || each.id === attendee.packageId || each === balances.at(-1),
  );
  const chosen = balances.find((each) => each.id === attendee.packageId);
  const options = [
    ...offered.map((each) => ({ value: each.id, label: describeBalance(t, each, date) })),
    { value: '', label: t('classes.noPackage') },
  ];
  return (
    <Card>
      <Row spread>
        <Text variant="heading">{name}</Text>
        <Button
          look="bare"
          iconOnly
          icon={XIcon}
          label={t('classes.remove', { name })}
          onPress={() => onChange(undefined)}
        />
      </Row>
      <Choices
        label={t('members.packages')}
        options={options}
        chosen={attendee.packageId ?? ''}
        onPress={(packageId) => onChange({ ...attendee, packageId })}
      />
      {!!error && <Banner tone="danger" message={error} />}
      {chosen && chosen.id !== original?.packageId && chosen.remaining > 0 && isBookedOut(chosen) && (
        <Banner message={t('classes.overbooked')} />
      )}
    </Card>
  );
}

export async function readAttendee(reader: DeviceReader, memberId: string, date: CalendarDate): Promise<Attendee> {
  const balances = balancesOf(await reader.entry('summaries', memberId), localDate(Date.now()));
  return { memberId, packageId: usableOn(balances, date)[0]?.id };
}

export function AttendeesField({ saved }: { saved: Attendee[] }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { members } = useOverview();
  const {
    values: { attendees, date },
    setValues,
  } = useFormikContext<{ attendees: Attendee[]; date: string; type: ClassType }>();
  const [choosing, setChoosing] = useState(false);
  const candidates = members.filter(
    (member) => !member.archived && !attendees.some(({ memberId }) => memberId === member.id),
  );
  const set = (next: Attendee[]): unknown =>
    setValues((values) => ({
      ...values,
      attendees: next,
      type: next.length === attendees.length ? values.type : typeForAttendees(next.length),
    }));

  async function add(memberId: string): Promise<void> {
    set([...attendees, await store.read((reader) => readAttendee(reader, memberId, date))]);
    setChoosing(false);
  }

  const cards = attendees.map((attendee, index) => (
    <AttendeeCard
      key={attendee.memberId}
      index={index}
      attendee={attendee}
      original={saved.find(({ memberId }) => memberId === attendee.memberId)}
      onChange={(next) => set(attendees.flatMap((each) => (each === attendee ? (next ?? []) : each)))}
    />
  ));
  return (
    <Field name={attendees.length === 0 ? 'attendees' : ''} label={t('sync.field.attendees')}>
      <Column>
        {cards}
        {attendees.length < MAX_ATTENDEES && (
          <Button icon={PlusIcon} label={t('classes.chooseMember')} onPress={() => setChoosing(true)} />
        )}
      </Column>
      {choosing && (
        <Sheet title={t('classes.chooseMember')} onClose={() => setChoosing(false)}>
          <MemberList shown={candidates} onPress={(memberId) => void add(memberId)} />
        </Sheet>
      )}
    </Field>
  );
}
