import fc from 'fast-check';
import { readingSchema } from '../schemas/readings.js';
import { isFlagged } from '../vitals.js';
import { forAll } from './support/properties.js';

const isValid = reading => readingSchema.safeParse(reading).success;

test.each([
  [139, 89, false],
  [140, 89, true],
  [139, 90, true],
  [90, 60, false],
  [89, 60, true],
  [100, 30, false],
])('%i/%i flagged: %s', (systolic, diastolic, flagged) => {
  expect(isFlagged({ kind: 'bp', systolic, diastolic, pulse: 220 })).toBe(flagged);
});

test.each([
  [94, false],
  [93, true],
])('SpO₂ %i flagged: %s', (spo2, flagged) => {
  expect(isFlagged({ kind: 'spo2', spo2 })).toBe(flagged);
});

test.each([
  ['systolic', 60, 260, { kind: 'bp', diastolic: 30 }],
  ['diastolic', 30, 160, { kind: 'bp', systolic: 260 }],
  ['pulse', 30, 220, { kind: 'bp', systolic: 120, diastolic: 80 }],
  ['pulse', 30, 220, { kind: 'spo2', spo2: 97 }],
  ['spo2', 70, 100, { kind: 'spo2' }],
])('%s is a whole number from %i to %i', (vital, min, max, rest) => {
  const values = [min - 1, min, min + 0.5, max, max + 1];
  expect(values.filter(value => isValid({ ...rest, [vital]: value }))).toEqual([min, max]);
});

test('diastolic must be below systolic, not equal to it', () => {
  expect(
    [109, 110, 111].filter(diastolic => isValid({ kind: 'bp', systolic: 110, diastolic })),
  ).toEqual([109]);
});

test('a blood pressure is valid exactly within its limits', () =>
  forAll(
    fc.integer({ min: 50, max: 270 }),
    fc.integer({ min: 20, max: 170 }),
    (systolic, diastolic) => {
      const isPossible =
        systolic >= 60 &&
        systolic <= 260 &&
        diastolic >= 30 &&
        diastolic <= 160 &&
        diastolic < systolic;
      expect(isValid({ kind: 'bp', systolic, diastolic })).toBe(isPossible);
    },
  ));
