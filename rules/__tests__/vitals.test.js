import fc from 'fast-check';
import { readingSchema } from '../schemas/readings.js';
import { isFlagged } from '../vitals.js';
import { forAll } from './support/properties.js';

test.each([
  [139, 89, false],
  [140, 89, true],
  [139, 90, true],
  [90, 60, false],
  [89, 60, true],
])('%i/%i flagged: %s', (systolic, diastolic, flagged) => {
  expect(isFlagged({ kind: 'bp', systolic, diastolic })).toBe(flagged);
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
      expect(readingSchema.safeParse({ kind: 'bp', systolic, diastolic }).success).toBe(isPossible);
    },
  ));
