import { studioPatchSchema } from '../../../rules/schemas/accounts.js';
import { createClinic, signIn } from '../support/clinic.js';
import { refusalOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test.each(['CST', 'cst', 'IST', 'BST', 'PST', 'EST', 'CET', '+08:00', 'Asia/Beijing'])(
  '%s is refused as a time zone',
  async timeZone => {
    const creating = (await signIn(server)).post('/studios', { name: 'Heart Team', timeZone });
    expect((await refusalOf(creating)).fields).toHaveProperty('timeZone');
  },
);

test.each([
  ['UTC', 0],
  ['GMT', 0],
  ['Etc/GMT-8', 480],
  ['PRC', 480],
  ['Hongkong', 480],
  ['Asia/Chongqing', 480],
  ['Asia/Calcutta', 330],
  ['Asia/Kolkata', 330],
  ['US/Hawaii', -600],
])('a device that reports %s creates a studio', async (timeZone, utcOffsetMinutes) => {
  const { studio } = await createClinic(server, { timeZone });
  expect(studio).toMatchObject({ timeZone, utcOffsetMinutes });
});

test('a studio that stored an abbreviation still opens, and can be put right', async () => {
  const { owner, studio, addPatient } = await createClinic(server);
  await server.write({ studio }, scope =>
    scope.unscoped.studios.update({ id: studio.id }, { timeZone: 'CST' }),
  );
  await addPatient();
  expect((await owner.get('/studio')).timeZoneLabel.en).toBe('Central Time');
  expect((await owner.patch('/studio', { timeZone: 'Asia/Shanghai' })).utcOffsetMinutes).toBe(480);
});

test('the list names each zone in both languages, and holds only zones that are accepted', async () => {
  const { items } = await (await signIn(server)).get('/time-zones');
  const ids = items.map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(['UTC', 'Asia/Kolkata', 'America/New_York']));
  expect(ids.filter(timeZone => !studioPatchSchema.safeParse({ timeZone }).success)).toEqual([]);
  expect(items.find(({ id }) => id === 'Asia/Shanghai')).toEqual({
    id: 'Asia/Shanghai',
    label: { en: 'China Standard Time', zh: '中国标准时间' },
    keywords: expect.stringContaining('北京'),
    utcOffsetMinutes: 480,
  });
});
