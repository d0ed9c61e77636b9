import { readTypedNumber } from './typedNumber';

test.each(['55.5', '55,5', '５５．５', '５５。５', ' 55.50 '])('%j is 55.5', (typed) => {
  expect(readTypedNumber(typed)).toBe(55.5);
});

test.each(['55kg', '5.5.5', '1,000', '1e3', '.', '5 5'])('%j is not guessed at', (typed) => {
  expect(readTypedNumber(typed)).toBeNaN();
});

test('nothing typed is no value', () => {
  expect(readTypedNumber(' ')).toBeUndefined();
});
