import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { DateTime } from 'luxon';
import { forAll } from 'rules/__tests__/support/properties.js';
import { devicesForThisFile } from '../../jest/devices';
import RELEASED_DISK from './releases/0.1.0.json';

const world = devicesForThisFile();

const shownOn = (phone, moment) => phone.app.studioTime(moment).format('YYYY-MM-DD HH:mm:ss');

/** A phone that has heard of the zone, and has since been restarted without asking the server. */
async function phoneIn(timeZone) {
  const { owner, phones } = await world.createClinic(1);
  const [phone] = phones;
  const studio = await owner('PATCH', '/studio', { timeZone });
  phone.app.syncClock(studio);
  await phone.app.flushStore();
  await phone.restart();
  return { phone, studio };
}

test('in London, a summer morning and a winter one each have their own offset', async () => {
  const { phone } = await phoneIn('Europe/London');
  expect(shownOn(phone, '2026-07-15T09:00:00Z')).toBe('2026-07-15 10:00:00');
  expect(shownOn(phone, '2026-01-15T09:00:00Z')).toBe('2026-01-15 09:00:00');
});

test.each([
  'Europe/London',
  'Asia/Shanghai',
  'America/Santiago',
  // Half an hour of summer time, a pause for Ramadan, a skipped day, and a summer of one week.
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Apia',
  'America/Boa_Vista',
])('any moment in %s, past or future, reads as luxon has it', async zone => {
  const { phone, studio } = await phoneIn(zone);
  const expectRight = millis =>
    expect(shownOn(phone, millis)).toBe(
      DateTime.fromMillis(millis, { zone }).toFormat('yyyy-MM-dd HH:mm:ss'),
    );

  forAll(fc.integer({ min: 0, max: DateTime.now().plus({ years: 5 }).toMillis() }), expectRight);
  for (const { since } of studio.utcOffsets.slice(1)) {
    [Date.parse(since) - 1, Date.parse(since)].forEach(expectRight);
  }
});

test('the clock that release 0.1.0 stored still gives studio time', async () => {
  const [phone] = (await world.createClinic(1)).phones;
  phone.disk = mapValues(RELEASED_DISK, items => new Map(Object.entries(items)));
  await phone.restart();
  expect(shownOn(phone, '2026-07-15T09:00:00Z')).toBe('2026-07-15 17:00:00');
});
