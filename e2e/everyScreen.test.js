// Opens every screen of the demo on a small phone with large text.
import { accessProblems, cutOffParts, enlargeText } from './support/inspection.js';
import { openDemo } from './support/look.js';
import { pathFiller, SCREEN_PATTERNS } from './support/screenPaths.js';

const SMALL_PHONE = { viewport: { width: 320, height: 900 } };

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

test('sign-in is accessible and fits', async () => {
  expect(await problemsOn(await demo.signedOut(SMALL_PHONE))).toEqual([]);
});

test.each(SCREEN_PATTERNS)('%s is accessible and fits', async pattern => {
  const path = pathOf(pattern);
  await phone.open(path);
  expect(await problemsOn(phone)).toEqual([]);
  expect(phone.page.url()).toContain(path.split('?')[0]);
});
