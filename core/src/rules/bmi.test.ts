import { bmiOf } from './bmi';

test.each([
  [48, 160, 18.8],
  [47.9, 160, 18.7],
  [55.5, 165.5, 20.3],
  [80, 200, 20],
])('%d kg at %d cm is %d', (weight, height, bmi) => {
  expect(bmiOf(weight, height)).toBe(bmi);
});
