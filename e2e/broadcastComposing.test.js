// Writing, checking and scheduling a broadcast, through the screens.
import { addDays } from '../rules/calendar.js';
import { addLinked, archive, noticesOf, send } from '../server/__tests__/support/broadcasts.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually, tallyOf } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems } from './support/inspection.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const typed = phone => phone.field('Notice').inputValue();
const group = (phone, name) => phone.page.getByRole('group', { name });

test('a notice to one tag takes six taps, warns of a repeat, and says how the audience changed', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const tagIds = [(await owner.post('/tags', { name: 'Warfarin' })).id];
  const [ai, bo] = await addLinked(clinic, ['Ai', 'Bo'], { tagIds });
  const outsider = await clinic.addLinkedPatient();
  const text = 'Stop batch 42.';
  await send(await clinic.addMember(), { text, audience: { type: 'list', ids: [ai.id] } });
  const phone = await phones.of(owner);

  phone.taps = 0;
  for (const name of [/Patients/, 'Broadcast', 'New broadcast', 'Warfarin']) await phone.tap(name);
  await phone.fill('Notice', text);
  await phone.tap('Send');
  await phone.sees(
    'Send to 2 patients?',
    /10 of today’s 10 broadcasts left/,
    /Nurse Wu already sent this same text to 1 of these patients/,
  );
  expect(await accessProblems(phone)).toEqual([]);
  await archive(owner, bo);
  await phone.confirm('Send again anyway');

  await phone.sees('1 sent', /2 expected, 1 sent/, /^Bo · Male .* archived$/);
  expect(phone.taps).toBe(6);
  expect(await noticesOf(outsider)).toEqual([]);
  await phone.tap('Back');
  await phone.tap('New broadcast');
  expect(await typed(phone)).toBe('');
});

test('the picker joins, leaves out and names patients, and mends a deleted tag', async () => {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const [paroxysmal, persistent, flutter] = await Promise.all(
    ['Paroxysmal AF', 'Persistent AF', 'Typical atrial flutter'].map(async label => [
      (await owner.post('/diagnoses', { label })).id,
    ]),
  );
  const frail = await owner.post('/tags', { name: 'Frail' });
  await addLinked(clinic, ['Ai', 'Bo'], { diagnosisIds: paroxysmal });
  await addLinked(clinic, ['Cai'], { diagnosisIds: persistent, tagIds: [frail.id] });
  await addLinked(clinic, ['Flo'], { diagnosisIds: flutter });
  await clinic.addPatient({ name: 'Du', diagnosisIds: persistent });
  await archive(owner, await clinic.addPatient({ name: 'En', diagnosisIds: persistent }));
  const phone = await phones.of(owner, { path: 'broadcasts/new' });

  await phone.tap('Hand-picked');
  await phone.tap('Pick patients');
  await phone.fill(/Name, pinyin/, 'flo');
  await phone.seesNo('Ai');
  await phone.tap(/^Flo/);
  await phone.tap('Done (1)');
  await phone.sees('1 recipient');

  await phone.tap('By diagnosis');
  await phone.tap('All AF types');
  await phone.sees('3 recipients', /1 archived/, /1 without a linked app/);
  await phone.tap('Leave some out');
  await phone.tap('Frail', group(phone, 'Except those tagged'));
  await phone.tap('Leave out individuals');
  await phone.tap(/^Bo/);
  await phone.tap('Done (1)');
  await phone.sees('1 recipient');

  await phone.tap('See names');
  await phone.sees('Ai');
  expect(await accessProblems(phone)).toEqual([]);
  await phone.tap('No app (1)');
  await phone.sees('Du');
  await phone.tap('Archived (1)');
  await phone.sees('En');
  await phone.tap('Close');

  await owner.delete(`/tags/${frail.id}`);
  await phone.tap('Take it out of the selection');
  await phone.sees('2 recipients');
});

test('fields, a picture and the draft last through a restart and a lost answer', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const patient = await addLinkedPatient({ name: '张伟' });
  const phone = await phones.of(owner, { path: 'broadcasts/new' });
  await phone.fill('Notice', 'Dear {nmae}');
  await phone.tap('Send');
  await phone.sees('Recipients: Pick at least one');
  await phone.tap('All patients');
  await phone.sees(/^Notice: “{nmae}” is not a field/, '11 / 1000');

  await phone.fill('Notice', 'Dear , from ');
  await phone.tap('Studio’s name');
  await phone.page.keyboard.press('Home');
  for (const key of Array(5).fill('ArrowRight')) await phone.page.keyboard.press(key);
  await phone.tap('Patient’s name');
  await phone.page.keyboard.type('!');
  expect(await typed(phone)).toBe('Dear {name}!, from {studio}');
  await phone.chooseFiles('Choose photo', [
    { name: 'a.png', mimeType: 'image/png', buffer: PICTURE },
  ]);
  await phone.control('Remove picture').waitFor();
  await phone.tap(/Ask patients to confirm/);
  await phone.sees('As 张伟 will see it', 'Dear 张伟!, from Heart Team', 'I understand');

  await phone.restart();
  await phone.sees(/unsent draft is back/, '1 recipient', 'I understand');
  await phone.page.route('**/broadcasts', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await phone.tap('Send');
  await phone.confirm('Send');
  await phone.sees(/may or may not have gone through/);

  await phone.restart();
  await phone.tap('Send');
  await phone.confirm('Open it');
  await phone.sees('1 sent');
  expect(await noticesOf(patient)).toMatchObject([
    { text: 'Dear 张伟!, from Heart Team', imageUrl: expect.any(String), asksConfirmation: true },
  ]);
  await phone.open('broadcasts/new');
  expect(await typed(phone)).toBe('');
});

test('a past broadcast and a saved notice start new ones; at the limit the draft is kept', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  await addLinkedPatient();
  await send(owner, { text: 'Flu jabs are in.' });
  await tallyOf(9, () => send(owner));
  const phone = await phones.of(owner, { path: 'broadcasts' });
  await phone.fill('Search text or sender', 'FLU');
  await phone.seesNo('Closed on Friday.');
  await phone.tap(/Flu jabs are in/);
  await phone.tap('More actions');
  await phone.tap('Start a new broadcast from this');
  await phone.sees('1 recipient');
  await phone.tap('Save for reuse');
  await phone.fill('Title', 'Flu');
  await phone.tap('Save');
  await phone.sees('Saved');

  await phone.open('broadcasts/new');
  await phone.tap('Saved notices');
  await phone.tap('Edit Flu');
  await phone.fill('Notice', 'Flu jabs are here.');
  await phone.tap('Save');
  await phone.seesNo('Edit saved notice');
  await phone.tap(/Flu jabs are here/);
  await phone.tap('All patients', phone.page);
  await phone.tap('Send');
  await phone.sees(/The limit resets at midnight, studio time, in \d+ h \d+ min/);
  await phone.restart();
  expect(await typed(phone)).toBe('Flu jabs are here.');

  await phone.tap('Discard draft');
  await phone.confirm('Discard');
  await eventually(async () => expect(await typed(phone)).toBe(''));
  await phone.tap('Saved notices');
  await phone.tap('Edit Flu');
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await phone.sees('No saved notices yet');
});

test('a broadcast is scheduled in the studio’s zone, edited, sent and cancelled', async () => {
  const { owner, addLinkedPatient, today } = await createClinic(server);
  const tag = await owner.post('/tags', { name: 'Frail' });
  const patient = await addLinkedPatient({ tagIds: [tag.id] });
  const tomorrow = addDays(today(), 1);
  const later = (text, audience) => send(owner, { text, audience, sendAt: `${tomorrow}T20:00:00` });
  await later('For the frail.', { type: 'tag', ids: [tag.id] });
  await later('Not needed.', { type: 'all' });
  const phone = await phones.of(owner, { path: 'broadcasts', timezoneId: 'America/Los_Angeles' });

  await phone.tap('New broadcast');
  await phone.tap('All patients');
  await phone.fill('Notice', 'Fast from midnight.');
  await phone.tap('Later');
  await phone.fill('Date', addDays(today(), -1));
  await phone.tap('Schedule');
  await phone.sees(/That time has passed/);
  await phone.fill('Date', tomorrow);
  await phone.fill('Time', '８：３０');
  await phone.tap('Schedule');
  await phone.confirm('Schedule');
  await phone.sees('Scheduled', 'Tomorrow 08:30 · Dr Lin');

  await phone.tap('Edit');
  await phone.fill('Notice', 'Fast from 22:00.');
  await phone.tap('Schedule');
  await phone.confirm('Schedule');
  await phone.control('Cancel broadcast').waitFor();
  await phone.sees('Fast from 22:00.');
  await phone.tap('Back');
  await phone.tap(/Not needed/);
  await phone.tap('Cancel broadcast');
  await phone.confirm('Cancel broadcast');
  await phone.sees('Not sent: Dr Lin cancelled it.');
  await phone.tap('Back');

  await owner.delete(`/tags/${tag.id}`);
  server.setTime(`${tomorrow}T08:30:00+08:00`);
  await server.runJobs();
  await phone.sees('1 sent', /Not sent: a tag or diagnosis that it names has been deleted/);
  expect(await noticesOf(patient)).toMatchObject([{ text: 'Fast from 22:00.' }]);
  await phone.tap('Cancelled');
  await phone.seesNo('Fast from 22:00.');
});
