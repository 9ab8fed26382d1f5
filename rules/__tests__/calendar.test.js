import fc from 'fast-check';
import { addDays, ageOn, daysBetween, parseDate } from '../calendar.js';
import { calendarDate, forAll } from './support/properties.js';

test('every year-first spelling reads as the same date', () =>
  forAll(
    calendarDate,
    fc.constantFrom('', ' 0:00', ' 00:00:00', ' 00:00:00.0'),
    (date, midnight) => {
      const [year, month, day] = date.split('-').map(Number);
      for (const typed of [
        date,
        date.replaceAll('-', ''),
        `${year}/${month}/${day}`,
        `${year}.${month}.${day}`,
        `${year}年${month}月${day}日`,
      ]) {
        expect(parseDate(typed + midnight)).toBe(date);
      }
    },
  ));

test.each(['03/05/1950', '1950-02-29', '1950-13-01', '1950-3-1 10:00', '76', ''])(
  '%j is no date',
  typed => expect(parseDate(typed)).toBeNull(),
);

test('daysBetween undoes addDays', () =>
  forAll(calendarDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
    expect(daysBetween(date, addDays(date, days))).toBe(days);
  }));

test('age rises on the birthday', () => {
  expect(['2030-03-04', '2030-03-05'].map(day => ageOn(day, '1950-03-05'))).toEqual([79, 80]);
});
