// Following a broadcast after it has gone out, through the screens.
import {
  addLinked,
  archive,
  noticesOf,
  report,
  send,
} from '../server/__tests__/support/broadcasts.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const rowOf = (phone, name) => phone.page.getByRole('group', { name, exact: true });

test('progress moves live, and the unreached are phoned and reminded', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo, cai, du] = await addLinked(clinic, ['Ai', 'Bo', 'Cai', 'Du']);
  await clinic.addPatient({ name: 'En', phone: '13900005678' });
  const broadcast = await send(owner, { asksConfirmation: true });
  const phone = await phones.of(await clinic.addMember(), {
    path: 'broadcasts',
    viewport: { width: 390, height: 1400 },
  });
  await phone.sees('4 sent', '0 delivered', '5 not reached');

  await report(ai, broadcast, 'confirmed');
  await report(bo, broadcast, 'read');
  await report(cai, broadcast, 'delivered');
  await phone.sees('3 delivered', '2 read', '1 confirmed', '3 not reached');
  const bar = phone.page.getByRole('progressbar', { name: 'Share delivered' });
  expect(await bar.getAttribute('aria-valuenow')).toBe('75');

  await phone.tap(/Closed on Friday/);
  await phone.sees('Not sent: no app', 'Not delivered', 'Unread');
  await phone.page.evaluate(() =>
    window.navigation.addEventListener('navigate', event => {
      window.dialled ??= event.destination.url;
      if (window.dialled === event.destination.url) event.preventDefault();
    }),
  );
  await phone.tap('Call En');
  expect(await phone.page.evaluate(() => window.dialled)).toBe('tel:13900005678');
  await phone.tap('Mark as told', rowOf(phone, 'En'));
  await phone.confirm('Record the call');
  await phone.seesNo('En');

  await phone.tap('Remind 2 yet to read it');
  await phone.confirm('Remind');
  await phone.sees(/Nurse Wu reminded 2 patients/);
  expect(await phone.control(/^Remind/).count()).toBe(0);
  expect(await noticesOf(du)).toMatchObject([{ remindedAt: expect.any(String) }]);

  await phone.tap('Confirmed (1)');
  await phone.sees('Ai', /^Read: Today \d\d:\d\d$/, /^Confirmed: Today/);
  await phone.tap('Told by phone (1)');
  await phone.sees('En', /Told by phone by Nurse Wu/);
  await phone.tap('Not told after all');
  await phone.sees('Not reached (3)');
});

test('a notice is answered, withdrawn and corrected, and all of it is in the patient’s file', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo']);
  const phone = await phones.of(owner);
  const { id } = await send(owner, { text: '{name}, stop batch 24.' });

  const live = await server.listen(ai.app);
  await eventually(() => expect(live.heard('broadcast:new')[0].id).toBe(id));
  await ai.app.post('/companion/messages', { text: 'Which tablets?', broadcastId: id });
  await phone.tap(/Which tablets/);
  await phone.tap(/Ai, stop batch 24/);

  await phone.tap('More actions');
  await phone.tap('Withdraw');
  await phone.confirm('Withdraw');
  await phone.sees(/Withdrawn by Dr Lin/);
  await phone.seesNo('More actions');
  await archive(owner, bo);
  await phone.tap('Send a correction');
  await phone.sees('1 recipient', /1 archived/);
  await phone.fill('Notice', '{name}, stop batch 42.');
  await phone.tap('Send');
  await phone.confirm('Send');
  await phone.sees('Correction', 'Not reached (2)');
  await phone.fill(/Name, pinyin/, 'bo');
  await phone.sees('Not sent: archived');

  await phone.open(`patients/${ai.id}`);
  await phone.sees('Ai, stop batch 42.', 'Ai, stop batch 24.', 'Withdrawn');
  await phone.tap('See all');
  await phone.sees(/^Read: Today/);
});
