// The audit trail says that a member opened a file only when they could see it.
import sharp from 'sharp';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const setVisibility = (phone, state) =>
  phone.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

const openingsBy = async (member, owner) =>
  (await owner.getAll('/audit?action=opened'))
    .filter(({ userId }) => userId === member.user.id)
    .map(({ id }) => id);

/** Lets the requests so far finish, and moves on to where another read makes another entry. */
async function startNextPeriod(phone) {
  await phone.settle();
  await phone.page.waitForTimeout(1000);
  server.passTime({ minutes: 10 });
}

/** Has a second patient write, and waits until the phone has reloaded its badge for that. */
async function expectLiveBadge(phone, other) {
  const answer = response => response.url().includes('/consultations/counts');
  await Promise.all([
    phone.page.waitForResponse(answer),
    other.app.post('/companion/messages', { text: 'Are you there?' }),
  ]);
  await phone.page.waitForTimeout(1000);
}

async function createWard() {
  const { owner, addMember, addLinkedPatient, today } = await createClinic(server);
  const patient = await addLinkedPatient();
  const other = await addLinkedPatient({ name: 'Li Na' });
  async function changeFile() {
    const path = `/patients/${patient.id}`;
    await owner.patch(path, { name: 'Zhang Wen' });
    await owner.post(`${path}/records`, { date: today(), type: 'visit', symptoms: 'Dizzy' });
    await owner.post(`${path}/readings`, { kind: 'bp', systolic: 190, diastolic: 125 });
  }
  return { owner, nurse: await addMember(), patient, other, changeFile };
}

test('a file in the background is not read until the app is in front again', async () => {
  const { owner, nurse, patient, other, changeFile } = await createWard();
  const phone = await phones.of(nurse, { path: `patients/${patient.id}` });
  await phone.sees('Zhang Wei');
  await setVisibility(phone, 'hidden');
  await startNextPeriod(phone);
  const before = await openingsBy(nurse, owner);

  await changeFile();
  await expectLiveBadge(phone, other);
  expect(await openingsBy(nurse, owner)).toEqual(before);

  await setVisibility(phone, 'visible');
  await phone.sees('Zhang Wen');
  expect(await openingsBy(nurse, owner)).toHaveLength(before.length + 1);
});

test('a thread in the background fetches nothing for a new picture, and keeps what was typed', async () => {
  const { owner, nurse, patient, other, changeFile } = await createWard();
  const { threadId } = await patient.app.post('/companion/messages', { text: 'Hello' });
  const phone = await phones.of(nurse, { path: `consultations/${threadId}` });
  await phone.sees('Hello');
  await phone.fill(/^Reply/, 'Half a sen');
  await setVisibility(phone, 'hidden');
  await startNextPeriod(phone);
  const before = await openingsBy(nurse, owner);

  const create = { width: 8, height: 8, channels: 3, background: 'white' };
  const picture = await sharp({ create }).png().toBuffer();
  const { url: imageUrl } = await patient.app.upload('/companion/images', picture);
  await patient.app.post('/companion/messages', { text: 'My ECG', imageUrl });
  await changeFile();
  await expectLiveBadge(phone, other);
  expect(await openingsBy(nurse, owner)).toEqual(before);

  await setVisibility(phone, 'visible');
  await phone.sees('My ECG', 'Zhang Wen');
  expect(await phone.field(/^Reply/).inputValue()).toBe('Half a sen');
  expect(await openingsBy(nurse, owner)).toHaveLength(before.length + 1);
});

test('a thread under another screen is not read until that one is closed', async () => {
  const { owner, nurse, patient, other, changeFile } = await createWard();
  const { threadId } = await patient.app.post('/companion/messages', { text: 'Hello' });
  const phone = await phones.of(nurse, { path: `consultations/${threadId}` });
  await phone.tap('Quick replies');
  await phone.tap('Add or edit', phone.dialogs);
  await phone.control('New quick reply').first().waitFor();
  await startNextPeriod(phone);
  const before = await openingsBy(nurse, owner);

  await changeFile();
  await expectLiveBadge(phone, other);
  expect(await openingsBy(nurse, owner)).toEqual(before);

  await phone.tap('Back');
  await phone.sees('Zhang Wen');
  await eventually(async () =>
    expect(await openingsBy(nurse, owner)).toHaveLength(before.length + 1),
  );
});
