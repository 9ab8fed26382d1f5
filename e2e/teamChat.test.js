import { createClinic } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const withAddress = ({ user }) => `${user.displayName} (${user.email})`;

test('a group shows its members as they come and go, and tells two of one name apart', async () => {
  const { owner, addMember } = await createClinic(server);
  const [wu, otherWu] = [await addMember(), await addMember()];
  await addMember({ displayName: 'Dr He' });
  const phone = await phones.of(owner, { path: 'chat' });
  await phone.tap('New conversation');
  await phone.text(withAddress(wu)).click();
  await phone.text(withAddress(otherWu)).click();
  await phone.fill('Group name', 'Night shift');
  await phone.tap('Start chat');
  await phone.sees('3 members');

  const [{ id }] = await wu.getAll('/conversations');
  await wu.post(`/conversations/${id}/messages`, { text: 'On my way' });
  await phone.sees(`${withAddress(wu)} · Nurse`);

  await phone.tap('Group members');
  await phone.sees('Dr Lin', withAddress(wu), withAddress(otherWu));
  await phone.seesNo('Dr He');
  await owner.delete(`/studio/members/${otherWu.user.id}`);
  await phone.seesNo(withAddress(otherWu));
  await phone.tap('Close');
  await phone.sees('2 members');
});

async function createChat() {
  const clinic = await createClinic(server);
  const nurse = await clinic.addMember();
  const { id } = await nurse.post('/conversations', { memberIds: [clinic.owner.user.id] });
  const write = message => nurse.post(`/conversations/${id}/messages`, message);
  return { ...clinic, nurse, id, write };
}

test('a patient’s card follows a new name and archiving, in an open room and a closed one', async () => {
  const { owner, nurse, addPatient, id, write } = await createChat();
  const patient = await addPatient();
  await write({ patientId: patient.id });
  const phone = await phones.of(owner, { path: `chat/${id}` });
  await phone.sees('Zhang Wei');

  await nurse.patch(`/patients/${patient.id}`, { name: 'Zhang Wen' });
  await phone.sees('Zhang Wen');

  await phone.tap('Back');
  await nurse.patch(`/patients/${patient.id}`, { status: 'archived' });
  await phone.tap(/Team Chat/);
  await phone.tap(/Nurse Wu/);
  await phone.sees('Zhang Wen', 'Archived');
});

test('the list marks a conversation until its unsent message has gone', async () => {
  const { owner } = await createChat();
  const phone = await phones.of(owner, { path: 'chat' });
  await phone.tap(/Nurse Wu/);
  await phone.page.route('**/conversations/*/messages', route => route.abort());
  await phone.fill('Message', 'Please ring him.');
  await phone.tap('Send');
  await phone.sees('Not sent – tap to retry');
  await phone.tap('Back');
  await phone.sees('Not sent');

  await phone.page.unrouteAll();
  await phone.tap(/Nurse Wu/);
  await phone.tap('Not sent – tap to retry');
  await phone.tap('Back');
  await phone.sees('Please ring him.');
  await phone.seesNo('Not sent');
});

test('above 99, the badges of the row and of the tab read “99+” in full', async () => {
  const { owner, write } = await createChat();
  for (let count = 0; count < 100; count += 1) await write({ text: 'Hello' });
  const phone = await phones.of(owner, { path: 'chat' });
  const badges = phone.page.getByText('99+', { exact: true }).filter({ visible: true });
  await badges.nth(1).waitFor();
  const cutOff = await badges.evaluateAll(
    all => all.filter(badge => badge.scrollWidth > badge.clientWidth).length,
  );
  expect(cutOff).toBe(0);
});
