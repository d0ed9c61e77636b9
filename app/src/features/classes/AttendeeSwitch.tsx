import type { Class } from '@pilates/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { Choices } from '../../ui/choices';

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
