import range from 'lodash/range.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import { linesInView, scrollBy } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const showsRows = (phone, names) =>
  eventually(async () =>
    expect(await linesInView(phone, /^(Zhang Wei|Li Na|王芳)$/)).toEqual(names),
  );

test('the queue: waiting times, alarm phrases, live counts, remembered filters, the team card', async () => {
  const { owner, nurse, thread, addThread } = await openThread(server);
  server.passTime({ minutes: 100 });
  const second = await addThread('Li Na', 'Can I swim?');
  server.passTime({ minutes: 30 });
  await owner.post('/inbox-settings/alarm-phrases', { phrase: 'fainted' });
  const phone = await phones.of(nurse);
  await phone.sees('Past target · 2 h 10 min', 'Waiting 30 min', 'Open 2');

  await phone.tap('Consultation settings');
  await phone.sees('The studio’s owner sets these.');
  await phone.fill('New phrase', '咯血');
  await phone.tap('Add');
  await phone.tap('Remove fainted');
  await phone.confirm('Delete');
  await phone.seesNo('fainted');
  await phone.sees('咯血');
  await phone.tap('Back');
  await addThread('王芳', '今天早上咯血了');
  await phone.sees('Urgent', '“今天早上咯血了”', 'Open 3', '3 patients waiting');
  await showsRows(phone, ['王芳', 'Zhang Wei', 'Li Na']);
  await phone.text('3', phone.page.getByRole('tablist')).waitFor();

  await phone.tap(/^Open/);
  await owner.patch(second, { needsDoctor: true });
  await owner.post(`${second}/replies`, { text: 'A doctor will say.' });
  await phone.sees('Open 2', 'Answered 1', 'Needs a doctor', 'Answered');
  const card = phone.page.getByRole('group', { name: 'The team’s figures' });
  await eventually(async () =>
    expect(await card.innerText()).toMatch(/^2\nWaiting now\n30 min\n.*7 days\n30 min\n.*30 days$/),
  );

  await nurse.post(`${thread}/claim`);
  for (const [filter, names] of [
    ['Unclaimed', ['王芳', 'Li Na']],
    ['Urgent', ['王芳']],
    ['Needs a doctor', ['王芳', 'Li Na']],
    ['Mine', ['王芳', 'Zhang Wei']],
  ]) {
    await phone.tap('More filters');
    await phone.tap(new RegExp(`^${filter}`));
    await phone.tap('Done');
    await showsRows(phone, names);
    // Where the filter leaves out her thread, she stands above the list as urgent.
    const isApart = ['Needs a doctor', 'Mine'].includes(filter);
    await phone.page
      .getByRole('group', { name: 'Urgent concerns' })
      .waitFor({ state: isApart ? 'visible' : 'hidden' });
    if (filter !== 'Mine') await phone.tap(`Remove ${filter}`);
  }
  await phone.restart();
  await showsRows(phone, ['王芳', 'Zhang Wei']);
  await phone.tap('More filters');
  await phone.tap(/^Unread/);
  await phone.tap('Done');
  await phone.tap(/^Zhang Wei/);
  await phone.sees('New messages');
  await eventually(async () =>
    expect((await nurse.get(thread)).unreadFor).not.toContain(nurse.user.id),
  );
  await phone.tap('Back');
  await phone.sees('Nothing under this filter');
  await phone.tap('Show all');
  await showsRows(phone, ['王芳', 'Zhang Wei', 'Li Na']);
});

test('a search finds patients and messages, and a hit opens its thread at that message', async () => {
  const { owner, write, thread, addThread } = await openThread(server);
  await addThread('王芳', 'Hello', { phone: '13900005678' });
  for (const number of range(130)) {
    await write([30, 128].includes(number) ? `第${number}天早上心跳很快` : `Line ${number}`);
  }
  await owner.post(`${thread}/read`, { seq: 131 });
  const phone = await phones.of(owner);
  const search = text => phone.fill('Search patients or messages', text);
  for (const query of ['wangf', 'wf', '5678']) {
    await search('no such thing');
    await phone.sees('Nothing found');
    await search(query);
    await showsRows(phone, ['王芳']);
  }

  await search('心跳');
  await phone.sees('第128天早上心跳很快');
  await phone.tap('All 2 matches in this thread');
  await phone.tap(/第30天/);
  await eventually(async () =>
    expect(await linesInView(phone, /^第|^Line 31$/)).toEqual(['第30天早上心跳很快', 'Line 31']),
  );
  await eventually(async () => {
    await scrollBy(phone, 500);
    expect((await linesInView(phone, /^Line/)).at(-1)).toMatch(/Line [6-9]\d/);
  });
  await phone.tap('Go to the latest message');
  await eventually(async () => expect(await linesInView(phone, /^Line/)).toContain('Line 129'));
});

test('the owner sets hours and a quick reply, which takes 4 taps; staff can write first', async () => {
  server.setTime('2031-06-02T22:00:00+08:00');
  const { owner, patient, write, addLinkedPatient } = await openThread(server);
  const phone = await phones.of(owner);
  await phone.tap('Consultation settings');
  await phone.tap('Edit');
  await phone.fill('Until', '下午6点');
  await phone.tap('Out-of-hours notice');
  await phone.tap('Save');
  await phone.sees('This is required');
  await phone.fill('Emergency line', 'Call 120.');
  await phone.tap('Save');
  await phone.sees(/08:00–18:00/);
  await phone.tap('Quick replies');
  await phone.tap('New quick reply');
  await phone.fill('Title', 'Pulse');
  await phone.fill('Reply', 'Please take your pulse, ');
  await phone.tap('Add patient’s name');
  await phone.tap('Save');
  await phone.seesNo('Title');
  await owner.post('/quick-replies', { title: '休息', text: '{姓名}，请先休息。' });
  await write('Anyone there?');

  await phone.open('consultations');
  phone.taps = 0;
  await phone.tap(/Anyone there/);
  await phone.sees('Automatic notice', /Call 120/, 'Open');
  await phone.tap('Quick replies');
  await phone.tap(/^Pulse/);
  await phone.tap('Send');
  expect(phone.taps).toBe(4);
  await phone.sees('Answered');
  expect((await patient.app.getAll('/companion/messages'))[0].text).toBe(
    'Please take your pulse, Zhang Wei',
  );

  const silent = await addLinkedPatient({ name: '王芳' });
  await phone.open(`patients/${silent.id}`);
  await phone.tap('Message');
  await phone.sees('No messages yet');
  await phone.tap('Quick replies');
  await phone.fill('Search quick replies', '休息');
  await phone.seesNo('Pulse');
  await phone.tap(/^休息/);
  await phone.field('Reply to 王芳').press('End');
  await phone.page.keyboard.insertText('明天见。');
  await phone.tap('Send');
  await phone.sees('Answered');
  expect(await silent.app.getAll('/companion/messages')).toMatchObject([
    { text: '王芳，请先休息。明天见。' },
  ]);
});
