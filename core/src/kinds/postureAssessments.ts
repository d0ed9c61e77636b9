import * as z from 'zod';
import { calendarDate, id, keyedList, note } from '../validation/fields';
import { byDate, notInFuture, ofMember, type Declaration } from './declaration';

const views = ['front', 'back', 'left', 'right'] as const;

/** Left is the member's left. */
const findingKeys = [
  'headForward',
  'shoulderElevationL',
  'shoulderElevationR',
  'roundedShoulders',
  'thoracicKyphosis',
  'lumbarLordosis',
  'pelvicTiltAnterior',
  'pelvicTiltPosterior',
  'pelvicLateralTilt',
  'scoliosisSign',
  'kneeValgus',
  'kneeVarus',
  'footPronation',
] as const;

const photo = z.object({ view: z.enum(views), photoId: id });

// A finding that is not listed was not assessed, which is not the same as severity 0.
const finding = z.object({ key: z.enum(findingKeys), severity: z.int().min(0).max(3) });

const schema = z.object({
  memberId: id,
  date: calendarDate,
  photos: keyedList(photo, 'view', views.length).default([]),
  findings: keyedList(finding, 'key', findingKeys.length).default([]),
  note: note.optional(),
});

export type PostureFields = z.infer<typeof schema>;

export const postureAssessments: Declaration<PostureFields> = {
  schema,
  lists: { photos: 'view', findings: 'key' },
  references: [ofMember],
  fixed: ['memberId'],
  sortKey: byDate,
  check: notInFuture('date'),
};
