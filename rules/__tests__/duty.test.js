import fc from 'fast-check';
import { addDays } from '../calendar.js';
import { whoIsOnDuty } from '../duty.js';
import { WEEKDAYS } from '../workingHours.js';
import { forAll } from './support/properties.js';

// Times are whole hours from the start of a Monday, so that the expectations are plain arithmetic.
const WEEK = 7 * 24;
const dateAt = hour => addDays('2030-03-04', Math.floor(hour / 24));
const timeAt = hour => `${String(hour % 24).padStart(2, '0')}:00`;
const clockAt = hour => ({
  date: dateAt(hour),
  weekday: (Math.floor(hour / 24) % 7) + 1,
  time: timeAt(hour),
});

const TEAM = ['owner', 'a', 'b', 'c'];
const userId = fc.constantFrom(...TEAM);
const anHour = fc.nat(2 * WEEK);

const period = fc
  .record({
    userId,
    days: fc.subarray(WEEKDAYS, { minLength: 1 }),
    start: fc.nat(23),
    length: fc.integer({ min: 1, max: 24 }),
  })
  .map(one => ({
    ...one,
    from: timeAt(one.start),
    to: timeAt(one.start + one.length),
    covers: hour =>
      one.days.some(day => (hour + WEEK - (day - 1) * 24 - one.start) % WEEK < one.length),
  }));

const change = fc
  .record({ userId, start: anHour, length: fc.integer({ min: 1, max: 100 }) })
  .map(one => ({
    ...one,
    fromDate: dateAt(one.start),
    from: timeAt(one.start),
    toDate: dateAt(one.start + one.length),
    to: timeAt(one.start + one.length),
    covers: hour => one.start <= hour && hour < one.start + one.length,
  }));

const roster = fc.record({
  ownerId: fc.constant('owner'),
  periods: fc.array(period, { maxLength: 4 }),
  changes: fc.array(change, { maxLength: 3 }),
});

// Covers may form rings, or name nobody.
const absence = fc.option(fc.record({ coverId: fc.constantFrom(...TEAM, 'removed', null) }), {
  freq: 2,
});
const members = fc
  .tuple(...TEAM.map(() => absence))
  .map(absences => TEAM.map((id, index) => ({ id, away: absences[index] })));

const plannedAt = ({ periods, changes }, hour) =>
  [...periods, ...changes].findLast(({ covers }) => covers(hour))?.userId ?? 'owner';

test('with nobody away, it is the last change, else the last period, else the owner', () =>
  forAll(roster, anHour, (plan, hour) => {
    const everyone = TEAM.map(id => ({ id, away: null }));
    expect(whoIsOnDuty({ ...plan, members: everyone }, clockAt(hour))).toMatchObject({
      userId: plannedAt(plan, hour),
      inPlaceOfId: null,
    });
  }));

test('it is never someone who is away or removed, while anyone else is there', () =>
  forAll(roster, members, userId, anHour, (plan, team, removedId, hour) => {
    const left = team.filter(({ id }) => id === 'owner' || id !== removedId);
    const present = left.filter(({ away }) => !away).map(({ id }) => id);
    const onDuty = whoIsOnDuty({ ...plan, members: left }, clockAt(hour));
    expect(present.length > 0 ? present : ['owner']).toContain(onDuty.userId);
  }));

test('a turn stays with its member, or passes to their cover before anyone else', () =>
  forAll(roster, members, anHour, (plan, team, hour) => {
    const planned = team.find(({ id }) => id === plannedAt(plan, hour));
    const expected = planned.away ? team.find(({ id }) => id === planned.away.coverId) : planned;
    fc.pre(Boolean(expected) && !expected.away);
    expect(whoIsOnDuty({ ...plan, members: team }, clockAt(hour))).toMatchObject({
      userId: expected.id,
      inPlaceOfId: planned.away && planned.id,
    });
  }));
