// Built-in alarm wording, a studio's own phrases, and urgent values.
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import { chooseVersion } from './support/conflicts.js';
import { loseAnswers } from './support/network.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const CHEST = 'Chest pain or pressure';
const OFF = 'Off: such wording is not marked urgent.';

const inSettings = member => phones.of(member, { path: 'inbox-settings' });
test('a member adds several phrases at once, which reach a waiting message, and deletes one', async () => {
  const { owner, nurse, thread } = await openThread(server, '今天早上脚肿了');
  const phone = await inSettings(nurse);
  await phone.sees(/no triage.*every message must still be read/, /^None yet/, CHEST);
  await phone.sees('Only the studio’s owner can turn one off.', /already waiting/);
  expect(await phone.page.getByRole('switch').count()).toBe(0);
  expect(await phone.control('Edit urgent values').count()).toBe(0);

  await phone.fill('New phrase', '脚肿、发烧 寒战, swollen ankles');
  await phone.sees('Will be added as 4 phrases:', '寒战', 'swollen ankles');
  await phone.page.route('**/alarm-phrases', route => route.abort());
  await phone.tap('Add');
  await phone.page.getByRole('alert').first().waitFor();
  expect(await phone.field('New phrase').inputValue()).toContain('脚肿');
  await phone.page.unroute('**/alarm-phrases');
  await phone.doubleTap('Add');
  await phone.control('Remove 脚肿').waitFor();
  expect((await owner.get(thread)).alarms).toEqual(['脚肿']);

  await owner.post('/inbox-settings/alarm-phrases', { phrase: 'dizzy' });
  await phone.sees('dizzy');
  await phone.tap('Remove 发烧');
  await phone.confirm('Delete');
  await phone.seesNo('发烧');
  const { alarmPhrases } = await owner.get('/inbox-settings');
  expect(alarmPhrases).toEqual(['脚肿', '寒战', 'swollen ankles', 'dizzy']);
});

test('the owner turns a kind off after a warning that names the phrases which stay', async () => {
  const { owner, nurse, write, thread } = await openThread(server, 'Hello');
  await owner.post('/inbox-settings/alarm-phrases', { phrase: '胸痛, chest pain, fainted' });
  const [lin, wu] = await Promise.all([owner, nurse].map(inSettings));
  const kindsOff = async () => (await owner.get('/inbox-settings')).alarmKindsOff;
  await lin.tap(CHEST);
  await lin.sees(/will no longer be urgent[^]*delete them below: 胸痛, chest pain\.$/);
  await lin.confirm('Cancel');
  expect(await kindsOff()).toEqual([]);

  await loseAnswers(lin, '**/alarm-kinds');
  await lin.tap(CHEST, lin.page);
  await lin.confirm('Turn off');
  await Promise.all([lin, wu].map(phone => phone.sees(OFF, /^The studio’s own phrases stay/)));
  await lin.sees(/reach the server|connection/);
  expect(await kindsOff()).toEqual(['chestPain']);
  await write('My chest hurts');
  expect((await owner.get(thread)).isUrgent).toBe(false);

  await lin.page.unroute('**/alarm-kinds');
  await lin.tap(CHEST, lin.page);
  await wu.seesNo(OFF);
  expect((await owner.get(thread)).isUrgent).toBe(true);
});

test('the owner’s urgent values are checked, and only those changed are sent', async () => {
  const { owner } = await openThread(server);
  const phone = await inSettings(owner);
  const sent = [];
  phone.page.on('request', one => one.method() === 'PATCH' && sent.push(one));
  const lastSent = () => sent.findLast(one => /urgent-limits/.test(one.url())).postDataJSON();
  const fillHigh = (name, value) =>
    phone.fill(/^Urgent from/, value, phone.page.getByRole('group', { name }));
  await phone.sees('below 90 mmHg 180 mmHg or more');
  await phone.tap('Edit urgent values');
  await fillHigh('Systolic', '1700');
  await phone.tap('Save');
  await phone.sees(/260/, 'Check the marked fields.');

  await fillHigh('Systolic', '170');
  await owner.patch('/inbox-settings/urgent-limits', { systolicHigh: 175, spo2Low: 92 });
  await phone.page.getByText('below 92 %').waitFor({ state: 'attached' });
  await phone.tap('Save');
  await phone.sees('A colleague changed this too', '175 mmHg or more');
  await loseAnswers(phone, '**/urgent-limits');
  await chooseVersion(phone, '170 mmHg or more');
  await phone.sees(/reach the server|connection/);
  expect(lastSent()).toEqual({ systolicHigh: 170, seen: { systolicHigh: 175 } });

  await phone.page.unroute('**/urgent-limits');
  await fillHigh('Systolic', '180');
  await fillHigh('Pulse', '140');
  await phone.tap('Save', phone.page);
  await phone.sees('below 40 /min 140 /min or more');
  expect(lastSent()).toEqual({ systolicHigh: 180, pulseHigh: 140, seen: expect.anything() });
  await eventually(async () =>
    expect((await owner.get('/inbox-settings')).urgentLimits).toMatchObject({
      systolicHigh: 180,
      pulseHigh: 140,
      spo2Low: 92,
    }),
  );
});
