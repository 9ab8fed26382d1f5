// The duty roster and going away, through the screens.
import { addDays } from '../rules/calendar.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { ALL_WEEK, createWard } from '../server/__tests__/support/escalation.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems, cutOffParts, enlargeText } from './support/inspection.js';
import { loseAnswers } from './support/network.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const NOBODY = /^Nobody can be woken/;
const UNREACHED = /reach the server|connection/;

/** The server does such requests, and the phone never hears. */
const periodsOf = async owner => (await owner.get('/duty')).periods;

test('the owner sets the roster, a colleague sees it live, and only the owner is warned', async () => {
  const { owner, addMember } = await createClinic(server);
  const nurse = await addMember();
  const [phone, nursePhone] = await Promise.all([
    phones.of(owner, { path: 'me' }),
    phones.of(nurse, { path: 'me/duty' }),
  ]);
  await phone.sees(NOBODY);
  await phone.tap(/On duty now: Dr Lin/);
  await phone.sees(NOBODY, 'No periods yet, so the owner is on duty.');

  await phone.tap('Add a period');
  await phone.tap('Save');
  await phone.sees('This is required', 'Needs at least 1');
  for (const choice of ['Nurse Wu', 'Fri', 'Mon']) await phone.tap(choice);
  await phone.doubleTap('Save');
  await nursePhone.sees('Mon, Fri · 17:00 – 08:00 the next day');
  expect(await periodsOf(owner)).toHaveLength(1);

  await phone.dialogs.first().waitFor({ state: 'hidden' });
  await phone.tap('Add a change');
  await phone.tap('Nurse Wu', phone.dialogs);
  await phone.fill('Start time', '00:00');
  await phone.tap('Save');
  await nursePhone.sees('Nurse · By a one-off change', 'The studio’s owner sets these.');
  await nursePhone.seesNo(NOBODY);
  expect(await nursePhone.control('Add a period').count()).toBe(0);

  await phone.tap(/Today 00:00/, phone.page);
  await phone.tap('Delete', phone.dialogs);
  await phone.confirm('Delete');
  await nursePhone.sees(/^None ahead/);

  await phone.tap(/Time between steps/, phone.page);
  await phone.fill('Minutes', '0');
  await phone.tap('Save');
  await phone.sees('Must be at least 1');
  await phone.fill('Minutes', '5');
  await phone.tap('Save');
  await nursePhone.sees(/resolves it in 5 min/);
  await phone.tap('Escalate by e-mail', phone.page);
  await phone.confirm('Turn off');
  await nursePhone.sees(/^Escalation is off/);
});

test('a failed save keeps the form, and a lost answer adds nothing twice', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'me/duty' });
  await phone.tap('Add a period');
  for (const choice of ['Dr Lin', 'Sat']) await phone.tap(choice, phone.dialogs);
  await phone.page.route('**/duty/periods', route => route.fulfill({ status: 500 }));
  await phone.tap('Save');
  await phone.dialogs.getByRole('alert').waitFor();
  expect(await periodsOf(owner)).toEqual([]);

  await phone.page.unrouteAll();
  await loseAnswers(phone, '**/duty/periods');
  await phone.tap('Save');
  await phone.sees(UNREACHED);
  await phone.page.getByText(/^Sat · 17:00/).waitFor({ state: 'attached' });
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Sun');
  await phone.tap('Save');
  await phone.sees(/^Sat, Sun · 17:00/);
  expect(await periodsOf(owner)).toMatchObject([{ days: [6, 7] }]);
});

test('an edit keeps what another device changed meanwhile', async () => {
  const { owner, doctor } = await createWard(server);
  const phone = await phones.of(owner, { path: 'me/duty' });
  await phone.tap(/Every day/);
  await phone.fill('Start time', '9:30');
  const [{ id: replaces }] = await periodsOf(owner);
  await owner.post('/duty/periods', { ...ALL_WEEK, userId: doctor.user.id, replaces });
  await phone.tap('Close');
  await phone.confirm('Keep editing');
  await phone.tap('Save', phone.page);
  await eventually(async () =>
    expect(await periodsOf(owner)).toMatchObject([{ from: '09:30', userId: doctor.user.id }]),
  );
});

test('a member goes away, is shown so to colleagues, and comes back early', async () => {
  const { owner, nurse, doctor, patient, today } = await createWard(server);
  const { threadId } = await patient.app.post('/companion/messages', { text: 'A question.' });
  await nurse.post(`/consultations/${threadId}/claim`, {});
  const [phone, ownerPhone] = await Promise.all([
    phones.of(nurse, { path: 'me' }),
    phones.of(owner, { path: 'me/members' }),
  ]);

  await phone.tap(/Hand your claims and duty/);
  await phone.fill('Last day away', addDays(today(), -1));
  await phone.tap(/^Dr He/);
  await phone.tap('Hand over and go away');
  await phone.sees(/^That has already passed/);
  await phone.fill('Last day away', addDays(today(), 3));
  await loseAnswers(phone, '**/duty/away');
  await phone.tap('Hand over and go away');
  await phone.sees('Dr He covers your duty.');
  expect((await owner.get(`/consultations/${threadId}`)).claimedBy).toBe(doctor.user.id);

  await ownerPhone.sees(/^Nurse · Away until/);
  await ownerPhone.open(`consultations/${threadId}`);
  await ownerPhone.tap('More actions');
  await ownerPhone.tap(/^Hand over/, ownerPhone.dialogs);
  await ownerPhone.sees(/^Nurse Wu · Away until/);
  expect(await ownerPhone.dialogs.getByRole('radio').count()).toBe(1);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await doctor.post('/duty/away', { until: today(), coverId: owner.user.id });
  await phone.sees('Dr Lin covers your duty.');
  await phone.tap('I’m back');
  await ownerPhone.control('Nurse Wu · Nurse').waitFor();
  await phone.field('Last day away').waitFor();
});

test('the last member who is there cannot go away, and a failed load offers a retry', async () => {
  const { owner, addMember, today } = await createClinic(server);
  const nurse = await addMember();
  await owner.post('/duty/away', { until: today(), coverId: nurse.user.id });
  const phone = await phones.fresh({ locale: 'zh-CN' });
  await phone.page.route('**/duty', route => route.fulfill({ status: 500 }));
  await phone.setAddress('me/away');
  await phone.signIn(nurse.user.email);
  await phone.sees('加载失败');
  await phone.page.unrouteAll();
  await phone.tap('重试');
  await phone.sees('暂时无人可以代班');
});

test.each(['Add a period', 'Add a change', /Every day/, /Time between steps/])(
  'what %s opens is accessible and fits a small phone with large text',
  async control => {
    const { owner } = await createWard(server);
    const phone = await phones.of(owner, {
      path: 'me/duty',
      viewport: { width: 320, height: 900 },
    });
    await phone.tap(control);
    await phone.dialogs.first().waitFor();
    await enlargeText(phone, 1.5);
    expect([...(await cutOffParts(phone)), ...(await accessProblems(phone))]).toEqual([]);
  },
);
