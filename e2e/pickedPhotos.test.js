// Photos that have been picked and not sent: nothing drops them unasked.
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import { enterThread, holdRequests, REPLY } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const ECG = { name: 'ecg.png', mimeType: 'image/png', buffer: PICTURE };
const UPLOADS = /\/images([?]patientId=.*)?$/;
const NOT_SENT = 'Not sent – tap to retry';
const STILL_DRAFT = /^You have text or photos here that you have not sent/;

const photosSentTo = async ({ app }) =>
  (await app.getAll('/companion/messages')).filter(({ imageUrl }) => imageUrl);

const expectDrawn = (phone, count) =>
  eventually(async () =>
    expect(await phone.control('Open picture').locator('img').count()).toBe(count),
  );

test('photos last through Back, a failed send and restarts, and the list marks their thread', async () => {
  const { owner, patient } = await openThread(server);
  const phone = await enterThread(await phones.of(owner));
  await phone.chooseFiles('Choose photo', [ECG, ECG]);
  await expectDrawn(phone, 2);
  await phone.tap('Back');
  await phone.sees('Draft');

  await phone.restart();
  await enterThread(phone);
  await expectDrawn(phone, 2);
  await phone.tap('Remove picture');
  await phone.page.route(UPLOADS, route => route.abort());
  await phone.tap('Send');
  await phone.sees(NOT_SENT);
  await phone.tap('Back');
  await phone.sees('Not sent');
  await phone.seesNo('Draft');

  await phone.restart();
  await phone.page.unroute(UPLOADS);
  const letThrough = await holdRequests(phone, UPLOADS);
  await enterThread(phone);
  await expectDrawn(phone, 1);
  await phone.tap(NOT_SENT);
  await phone.tap('Back');
  await phone.sees('Sending');
  letThrough();
  await phone.seesNo('Sending');
  expect(await photosSentTo(patient)).toHaveLength(1);
});

test.each([
  ['a reply', phone => phone.fill(REPLY, 'Stop the warfarin')],
  [
    'a note',
    async phone => {
      await phone.tap('Staff note');
      await phone.fill('Note for the team', 'Ask Dr Lin');
    },
  ],
  [
    'a photo',
    async phone => {
      await phone.chooseFiles('Choose photo', [ECG]);
      await expectDrawn(phone, 1);
    },
  ],
])('closing warns of %s in the composer, which stays as a draft', async (_, write) => {
  const { owner } = await openThread(server);
  const phone = await enterThread(await phones.of(owner));
  await phone.fill(REPLY, ' ');
  await phone.tap('Close');
  await phone.sees('It reopens if the patient writes again.');
  expect(await phone.text(STILL_DRAFT).count()).toBe(0);
  await phone.page.keyboard.press('Escape');

  await write(phone);
  await phone.tap('Close');
  await phone.sees(STILL_DRAFT);
  await phone.tap('Close consultation');
  await phone.seesNo(STILL_DRAFT);
  await phone.tap('Back');
  await phone.tap(/^Closed/);
  await phone.sees('Draft');
});

test('a notice’s picture that is not uploaded holds up Send, asks before Back, and is tried again', async () => {
  const phone = await phones.of((await createClinic(server)).owner);
  for (const name of [/Patients/, 'Broadcast', 'New broadcast']) await phone.tap(name);
  await phone.page.route(UPLOADS, route => route.abort());
  await phone.chooseFiles('Choose photo', [ECG]);
  await phone.sees(/^The picture has not been uploaded/);
  expect(await phone.control('Send').isDisabled()).toBe(true);
  await phone.tap('Remove picture');
  expect(await phone.control('Send').isDisabled()).toBe(false);

  await phone.chooseFiles('Choose photo', [ECG]);
  await phone.sees(/^The picture has not been uploaded/);
  await phone.tap('Back');
  await phone.confirm('Keep editing');
  await phone.page.unroute(UPLOADS);
  await phone.tap('Try again');
  await expectDrawn(phone, 1);
  expect(await phone.control('Send').isDisabled()).toBe(false);
});
