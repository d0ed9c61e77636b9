import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const ofInstructor = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('instructors.id').onDelete('cascade');

/** Released migrations call this, so a new shape needs a new function. */
export async function createRecordTable({ schema }: Kysely<unknown>, name: string): Promise<void> {
  await schema
    .createTable(name)
    .addColumn('instructor_id', 'text', ofInstructor)
    .addColumn('id', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('sort_key', 'text')
    .addColumn('fields', 'text')
    .addColumn('stamps', 'text', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['instructor_id', 'id'])
    .execute();
  await schema.createIndex(`${name}_by_version`).on(name).columns(['instructor_id', 'version']).execute();
  await schema.createIndex(`${name}_in_order`).on(name).columns(['instructor_id', 'sort_key', 'id']).execute();
}
