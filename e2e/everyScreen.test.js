// Opens every screen, and the sheets of the patient file and settings, on a small phone with large text.
import { newEmail } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems, cutOffParts, enlargeText } from './support/inspection.js';
import { openDemo } from './support/look.js';
import { pathFiller, SCREEN_PATTERNS } from './support/screenPaths.js';

const SMALL_PHONE = { viewport: { width: 320, height: 900 } };

// A screen, and the control on it that opens a sheet or a confirmation.
const SHEETS = [
  ['me', /Time zone/],
  ['me/members', /Dr Sam Carter/],
  ['tags', 'New tag'],
  ['tags', 'Edit Atrial fibrillation'],
  ['tags', 'Delete High risk'],
  ['patients/new', 'Add diagnosis'],
  ['patients/:patientId', 'Delete patient'],
  ['chat/:conversationId', 'Send a patient’s card'],
];

const server = serverForThisFile();
const newcomers = phonesForThisFile(server);

let demo;
let phone;
let pathOf;

beforeAll(async () => {
  demo = await openDemo();
  phone = await demo.signIn(SMALL_PHONE);
  pathOf = await pathFiller(demo.owner);
});
afterAll(() => demo.close());

async function problemsOn(device) {
  await device.settle();
  await enlargeText(device, 1.5);
  const failures = await device.text(/Couldn’t load this|Something went wrong/).allTextContents();
  return [
    ...device.crashes.splice(0),
    ...failures,
    ...(await cutOffParts(device)),
    ...(await accessProblems(device)),
  ];
}

test('the demo’s sign-in is accessible and fits', async () => {
  expect(await problemsOn(await demo.signedOut(SMALL_PHONE))).toEqual([]);
});

test('a newcomer’s profile, Studio Setup and empty inbox are accessible and fit', async () => {
  const newcomer = await newcomers.fresh(SMALL_PHONE);
  await newcomer.signIn(newEmail());
  await newcomer.fill('Display name', 'Dr Lin');
  await newcomer.fill('Title', 'Cardiologist');
  expect(await problemsOn(newcomer)).toEqual([]);

  await newcomer.tap('Continue');
  await newcomer.fill('Studio name', 'Heart Team');
  expect(await problemsOn(newcomer)).toEqual([]);

  await newcomer.tap('Create studio');
  await newcomer.sees('No consultations yet');
  expect(await problemsOn(newcomer)).toEqual([]);
});

test.each(SHEETS)('on %s, what %s opens is accessible and fits', async (pattern, control) => {
  await phone.open(pathOf(pattern));
  await phone.tap(control);
  await phone.dialogs.first().waitFor();
  expect(await problemsOn(phone)).toEqual([]);
});

test.each(SCREEN_PATTERNS)('%s is accessible and fits', async pattern => {
  const path = pathOf(pattern);
  await phone.open(path);
  expect(await problemsOn(phone)).toEqual([]);
  expect(phone.page.url()).toContain(path.split('?')[0]);
});
