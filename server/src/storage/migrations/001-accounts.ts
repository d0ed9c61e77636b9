import type { Kysely } from 'kysely';
import { ofInstructor, required } from './recordTable';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('instructors')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('last_version', 'bigint', required)
    .execute();

  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('purpose', 'text', required)
    .addColumn('session_id', 'text', required)
    .addColumn('instructor_id', 'text', (column) => column.references('instructors.id').onDelete('set null'))
    .addColumn('parent_hash', 'text')
    .addColumn('expires_at', 'bigint', required)
    .execute();
  for (const column of ['session_id', 'instructor_id', 'expires_at']) {
    await schema.createIndex(`tokens_by_${column}`).on('tokens').column(column).execute();
  }

  await schema
    .createTable('reset_codes')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('instructor_id', 'text', ofInstructor)
    .addColumn('code_hash', 'text', required)
    .addColumn('attempts_left', 'integer', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema.createIndex('reset_codes_by_instructor').on('reset_codes').column('instructor_id').execute();
}
