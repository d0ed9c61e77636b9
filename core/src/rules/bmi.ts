const thousandths = (value: number): number => Math.round(value * 1000);

/** To one decimal, rounded half up. Whole numbers keep 48 kg at 160 cm from falling just short of 18.75. */
export function bmiOf(weightKg: number, heightCm: number): number {
  const tenths = (thousandths(weightKg) * 1e8) / thousandths(heightCm) ** 2;
  return Math.round(tenths) / 10;
}
