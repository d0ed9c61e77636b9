/**
 * Reads a number as people type it: `55,5` and `５５．５` are 55.5. Nothing typed gives undefined, and anything
 * else gives NaN for the schema to report. `1,000` could be one or a thousand, so it is not guessed at.
 */
export function readTypedNumber(typed: string): number | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(/[。、]/g, '.')
    .trim();
  if (text === '') return undefined;
  return /^-?(\d+(\.\d*|,\d{0,2})?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
