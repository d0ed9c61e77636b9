import type { Kysely } from 'kysely';
import { createRecordTable, ofInstructor, required } from './recordTable';

const RECORD_TABLES = [
  'settings',
  'members',
  'packages',
  'classes',
  'class_feedback',
  'private_notes',
  'posture_assessments',
  'body_compositions',
  'meals',
  'diet_feedback',
  'coach_threads',
  'conflict_notices',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const name of RECORD_TABLES) await createRecordTable(database, name);

  const { schema } = database;
  await schema
    .createTable('record_links')
    .addColumn('instructor_id', 'text', ofInstructor)
    .addColumn('target_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('record_links_key', ['instructor_id', 'target_id', 'kind', 'id'])
    .execute();

  await schema
    .createTable('receipts')
    .addColumn('instructor_id', 'text', ofInstructor)
    .addColumn('edit_id', 'text', required)
    .addColumn('error', 'text')
    .addPrimaryKeyConstraint('receipts_key', ['instructor_id', 'edit_id'])
    .execute();
}
