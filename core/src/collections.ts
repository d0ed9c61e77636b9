export const unique = <T>(values: Iterable<T>): T[] => [...new Set(values)];

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** A copy in ascending order of a key that sorts as plain text, such as a date or an instant. */
export function sortedBy<T>(items: readonly T[], keyOf: (item: T) => string): T[] {
  return [...items].sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
}

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
