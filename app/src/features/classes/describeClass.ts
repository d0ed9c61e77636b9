import type { ClassFields } from '@pilates/core';
import type { TFunction } from 'i18next';

export const attendeeNames = (
  { attendees }: Pick<ClassFields, 'attendees'>,
  nameOf: (memberId: string) => string,
): string => attendees.map(({ memberId }) => nameOf(memberId)).join(', ');

export const typeAndEquipment = (t: TFunction, { type, equipment }: ClassFields): string =>
  [t(`classType.${type}`), ...equipment.map((each) => t(`equipment.${each}`))].join(' · ');
