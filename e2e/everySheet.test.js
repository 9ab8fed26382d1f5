// Opens the sheets on a small phone with large text.
import { accessProblems, cutOffParts, enlargeText } from './support/inspection.js';
import { openDemo } from './support/look.js';
import { pathFiller } from './support/screenPaths.js';

const SMALL_PHONE = { viewport: { width: 320, height: 680 } };
const THREAD = 'consultations/:threadId';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein';

// Each is a screen, and the taps that open the sheet.
const SHEETS = [
  ['consultations', ['More filters']],
  [THREAD, [/^More/]],
  [THREAD, [/^More/, 'Hand over to a colleague']],
  [THREAD, ['Close', /^File to record with/]],
  [THREAD, ['Quick replies']],
  ['quick-replies', ['New quick reply']],
  ['broadcasts/new', ['Saved notices', /^Edit /]],
  ['broadcasts/:broadcastId/copy', ['See names']],
  ['broadcasts/:broadcastId/copy', ['Save for reuse']],
  ['broadcasts/:broadcastId/copy', ['Send']],
  ['follow-ups?list=needsDate', [/\sy · /]],
  ['follow-ups/:assignmentId', ['Reschedule']],
  [THREAD, [/Urgent/, 'Resolve']],
  ['follow-ups', ['Select several', 'Select all shown', 'Resolve']],
  ['concerns/:concernId', ['Resolve']],
  ['concerns/:concernId', ['Open the form', /^Void/]],
  ['templates/starters', ['Preview']],
  ['patients/:patientId?section=bp', ['Retract reading']],
  ['patients/:patientId?section=timeline', ['Retract record']],
  ['chat/:conversationId', ['Group members']],
  ['me', [/Time zone/]],
];

let demo;
let phone;
let pathOf;

beforeAll(async () => {
  demo = await openDemo();
  pathOf = await pathFiller(demo.owner);
  await demo.owner.patch(pathOf('/patients/:patientId'), { name: LONG_NAME });
  phone = await demo.signIn(SMALL_PHONE);
});
afterAll(() => demo.close());

async function openEnlarged(pattern) {
  await phone.open(pathOf(pattern));
  await phone.settle();
  await enlargeText(phone, 1.5);
}

test.each(SHEETS)('%s, after %p, is accessible and fits', async (pattern, taps) => {
  await openEnlarged(pattern);
  for (const name of taps) await phone.tap(name);
  await phone.page.locator('[aria-modal="true"]').last().waitFor();
  await phone.settle();
  const problems = [...(await cutOffParts(phone)), ...(await accessProblems(phone))];
  expect([...phone.crashes.splice(0), ...problems]).toEqual([]);
});

test('a long name and many marks leave a thread’s messages a quarter of the screen', async () => {
  await demo.owner.post(pathOf('/consultations/:threadId/claim'));
  await openEnlarged(THREAD);
  await phone.sees('Urgent', 'Claimed by you');
  const marks = await phone.text('Claimed by you').boundingBox();
  const tools = await phone.control('Staff note').boundingBox();
  expect(tools.y - marks.y - marks.height).toBeGreaterThan(SMALL_PHONE.viewport.height / 4);
});
