import { bodyCompositions, type BodyCompositionFields } from './bodyCompositions';
import { classes, type ClassFields } from './classes';
import { classFeedback, type FeedbackFields } from './classFeedback';
import { coachThreads, type CoachThreadFields } from './coachThreads';
import { conflictNotices, type NoticeFields } from './conflictNotices';
import type { Declaration } from './declaration';
import { dietFeedback, type DietFeedbackFields } from './dietFeedback';
import { meals, type MealFields } from './meals';
import { members, type MemberFields } from './members';
import { packages, type PackageFields } from './packages';
import { postureAssessments, type PostureFields } from './postureAssessments';
import { privateNotes, type NoteFields } from './privateNotes';
import { settings, type SettingsFields } from './settings';

interface FieldsByKind {
  settings: SettingsFields;
  members: MemberFields;
  packages: PackageFields;
  classes: ClassFields;
  'class-feedback': FeedbackFields;
  'private-notes': NoteFields;
  'posture-assessments': PostureFields;
  'body-compositions': BodyCompositionFields;
  meals: MealFields;
  'diet-feedback': DietFeedbackFields;
  'coach-threads': CoachThreadFields;
  'conflict-notices': NoticeFields;
}

export type KindName = keyof FieldsByKind;
export type FieldsOf<K extends KindName> = FieldsByKind[K];

const declarations: { [K in KindName]: Declaration<FieldsOf<K>> } = {
  settings,
  members,
  packages,
  classes,
  'class-feedback': classFeedback,
  'private-notes': privateNotes,
  'posture-assessments': postureAssessments,
  'body-compositions': bodyCompositions,
  meals,
  'diet-feedback': dietFeedback,
  'coach-threads': coachThreads,
  'conflict-notices': conflictNotices,
};

export const kindNames = Object.keys(declarations) as KindName[];

export const declarationOf = (kind: KindName): Declaration => declarations[kind] as Declaration;
