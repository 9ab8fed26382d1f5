// Members, their chat and their settings, through the screens.
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('check 11: a member whom the owner removes is led to Studio Setup', async () => {
  const { owner, studio, addMember, addPatient } = await createClinic(server);
  await addPatient();
  const [ownerPhone, nursePhone] = await Promise.all([
    phones.of(owner, { path: 'me' }),
    phones.of(await addMember(), { path: 'patients' }),
  ]);
  await nursePhone.sees('Zhang Wei');
  await ownerPhone.tap('Members');
  await ownerPhone.sees(studio.inviteCode);
  await ownerPhone.tap(/Nurse Wu/);
  await ownerPhone.tap('Remove from studio');
  await ownerPhone.confirm('Remove');

  await nursePhone.sees('Studio Setup');
  await ownerPhone.sees('1 member');
  await ownerPhone.seesNo(studio.inviteCode);
  await nursePhone.fill('Invite code', studio.inviteCode);
  await nursePhone.tap('Join studio');
  await nursePhone.sees(/No studio has this invite code/);
  await nursePhone.open('patients');
  await nursePhone.sees('Studio Setup');
});

test('colleagues chat live, with unread counts, a retry and a patient’s card', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const patient = await addPatient();
  const nurse = await addMember();
  await addMember({ displayName: 'Dr He' });
  const [a, b] = await Promise.all(
    [owner, nurse].map(member => phones.of(member, { path: 'chat' })),
  );

  await a.tap('New conversation');
  await a.tap(/Nurse Wu/);
  await a.tap(/Dr He/);
  await a.fill('Group name', 'Night shift');
  await a.tap('Start chat');
  await a.page.route('**/conversations/*/messages', route => route.abort());
  await a.fill('Message', 'Please ring him.');
  await a.tap('Send');
  await a.sees('Not sent – tap to retry');
  await a.page.unrouteAll();
  await a.tap('Not sent – tap to retry');
  await b.sees('Dr Lin: Please ring him.');
  await a.tap('Send a patient’s card');
  await a.tap(/Zhang Wei/, a.page.getByRole('dialog'));

  await b.page.getByRole('img', { name: /^2 unread/ }).waitFor();
  await b.tap(/Night shift/);
  await b.sees('Dr Lin · Cardiologist', 'Please ring him.');
  await eventually(async () =>
    expect((await nurse.get('/conversations')).items).toMatchObject([{ unreadCount: 0 }]),
  );
  await b.fill('Message', 'I will.');
  await b.tap('Send');
  await a.sees('I will.');
  await b.tap(/Zhang Wei/);
  await b.sees('Patient invite code');

  await owner.delete(`/patients/${patient.id}`, { confirmName: patient.name });
  await a.sees('Patient deleted');
  await a.seesNo('Zhang Wei');
});

test('the owner changes settings, hands the studio over and signs out', async () => {
  const { owner, addMember } = await createClinic(server);
  const nurse = await addMember();
  const phone = await phones.of(owner, { path: 'me' });
  await phone.sees(/after 5 idle minutes/);

  await phone.tap(/Cardiologist · Owner/);
  await phone.fill('Title', 'Consultant');
  await phone.tap('Save');
  await phone.sees('Consultant · Owner');

  await phone.tap('Flagged readings');
  await phone.page.getByRole('switch', { name: 'Flagged readings', checked: false }).waitFor();
  expect((await owner.get('/me')).notifications).toMatchObject({ readings: false, chat: true });

  await phone.tap(/Time zone/);
  await phone.fill('City, country or UTC offset', 'kathmandu');
  await phone.tap(/Nepal Time/);
  await phone.tap('Save');
  await phone.sees('Nepal Time · Asia/Kathmandu · UTC+05:45');

  await phone.tap('Members');
  await phone.tap(/Nurse Wu/);
  await phone.tap('Make owner');
  await phone.confirm('Hand over');
  await phone.sees('Nurse · Owner', 'The owner has the invite code.');
  expect((await nurse.get('/me')).role).toBe('owner');

  await phone.tap('Back', phone.page);
  await phone.tap('中文');
  await phone.tap('退出登录');
  await phone.sees('获取验证码');
});
