import type * as z from 'zod';
import { Refusal } from '../errors';
import { declarationOf, type FieldsOf, type KindName } from '../kinds/catalog';
import { isBlank, withoutBlanks } from '../records/references';
import type { AnyFields } from '../records/row';
import { check, type Checked, type FieldProblems } from '../validation/problems';

const isObject = (value: unknown): value is AnyFields => typeof value === 'object' && !!value && !Array.isArray(value);

/** Forms and API users say "no value" with null or with empty text, in a field or in a list item's field. */
function tidy(value: unknown): unknown {
  if (Array.isArray(value)) return value.map((item: unknown) => (isObject(item) ? withoutBlanks(item) : item));
  return isBlank(value) ? undefined : value;
}

/** The fields of the kind that the input sets, as sent. Anything else, such as a derived value, is left out. */
function writableFields(kind: KindName, input: AnyFields): AnyFields {
  const { schema, managed } = declarationOf(kind);
  const fields: AnyFields = {};
  for (const field in schema.shape) {
    if (field in input && !managed?.includes(field)) fields[field] = tidy(input[field]);
  }
  return fields;
}

/** Checks a whole record. Forms call this too, so they reach the same verdict as the server. */
export function checkRecord<K extends KindName>(kind: K, input: AnyFields): Checked<FieldsOf<K>> {
  return check(declarationOf(kind).schema, writableFields(kind, input)) as Checked<FieldsOf<K>>;
}

export function readRecord(kind: KindName, input: AnyFields): AnyFields {
  const checked = checkRecord(kind, input);
  if (checked.problems) throw new Refusal('invalid', checked.problems);
  return checked.value;
}

/** Checks each given field on its own. One that is being cleared comes back undefined, or as its default. */
export function readSomeFields(kind: KindName, input: AnyFields): AnyFields {
  const shape = declarationOf(kind).schema.shape as Record<string, z.ZodType>;
  const fields: AnyFields = {};
  const problems: FieldProblems = {};
  for (const [field, value] of Object.entries(writableFields(kind, input))) {
    const checked = check(shape[field] as z.ZodType, value, [field]);
    if (checked.problems) Object.assign(problems, checked.problems);
    else fields[field] = tidy(checked.value);
  }
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', problems);
  return fields;
}
