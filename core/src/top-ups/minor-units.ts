// No currency in circulation has more than three decimals, so one scale is exact for all of them.
const MINOR_UNITS_PER_MAJOR_UNIT = 1000;

export function toMinorUnits(decimalPrice: number): number {
  return Math.round(decimalPrice * MINOR_UNITS_PER_MAJOR_UNIT);
}

export function toDecimalPrice(minorUnits: number): number {
  return minorUnits / MINOR_UNITS_PER_MAJOR_UNIT;
}
