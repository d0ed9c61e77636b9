import { strings as en } from './en';
import { strings as ja } from './ja';
import { strings as ko } from './ko';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (strings) =>
  Object.fromEntries(flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]));

test.each([
  ['Korean', ko],
  ['Japanese', ja],
])('%s has every string, with the same placeholders as English', (_, strings) => {
  expect(placeholders(strings)).toEqual(placeholders(en));
});
