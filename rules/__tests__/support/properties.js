import fc from 'fast-check';

/** A seeded property: the arbitraries, then the check. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 48, numRuns: 200 });

export const calendarDate = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2150-01-01'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));
