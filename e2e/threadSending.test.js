// A thread on a poor connection, with pictures, and with a long past.
import range from 'lodash/range.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { blankPicture } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import {
  enterThread,
  holdRequests,
  linesInView,
  REPLY,
  scrollBy,
  textsInView,
} from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const NOT_SENT = 'Not sent – tap to retry';

const inThread = async (member, options) => enterThread(await phones.of(member, options));

const repliesTo = async ({ app }) =>
  (await app.getAll('/companion/messages')).filter(({ senderKind }) => senderKind === 'staff');

/** The server takes the next reply, and the phone never hears of it. */
const dropNextAnswer = ({ page }) =>
  page.route('**/replies', route => route.fetch().then(() => route.abort()), { times: 1 });

test('typing, drafts and unsent replies survive, and a reply exists once', async () => {
  const { owner, patient, write } = await openThread(server);
  const phone = await inThread(owner);
  const { page } = phone;

  const keyboard = await page.context().newCDPSession(page);
  const compose = text =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await phone.field(REPLY).click();
  await compose('qing xiu');
  await write('Are you there?');
  await phone.sees('Are you there?');
  await compose('qing xiu xi');
  await keyboard.send('Input.insertText', { text: '请休息' });
  expect(await phone.field(REPLY).inputValue()).toBe('请休息');
  await phone.tap('Back');
  await phone.sees('Draft');
  await phone.tap(/^Zhang Wei/);
  await phone.sees('Are you there?', 'Today');

  await page.route('**/replies', route => route.abort());
  await phone.tap('Send');
  await phone.sees('请休息', NOT_SENT);
  await phone.tap('Close');
  await phone.sees('Something you wrote here has not been sent.');
  await page.keyboard.press('Escape');
  await phone.fill(REPLY, 'Half a thought');
  await phone.settle();
  // From here on no live event tells the phone what the server took.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.route('**/socket.io/**', route => route.abort());
  await phone.restart();
  await phone.sees('请休息', NOT_SENT);
  expect(await phone.field(REPLY).inputValue()).toBe('Half a thought');

  await page.unroute('**/replies');
  await page.route('**/messages?*', route => route.abort());
  const sent = [];
  page.on('request', request => request.url().endsWith('/replies') && sent.push(request));
  await dropNextAnswer(phone);
  await phone.tap(NOT_SENT);
  await eventually(async () => {
    if (sent.length === 1 && (await phone.text(NOT_SENT).count())) await phone.tap(NOT_SENT);
    expect(await page.getByRole('img', { name: 'Sent', exact: true }).count()).toBe(1);
  });
  expect(sent).toHaveLength(2);
  expect(await repliesTo(patient)).toMatchObject([{ text: '请休息' }]);
  expect(await phone.text('请休息').count()).toBe(1);
});

test('pictures go several at once, zoom, and are refused with a reason', async () => {
  const { owner, patient } = await openThread(server);
  const phone = await inThread(owner, { hasTouch: true });
  const { page } = phone;
  const buffer = await blankPicture(2400, 800).png().toBuffer();
  const file = (name, bytes = buffer) => ({ name, mimeType: 'image/png', buffer: bytes });

  await phone.chooseFiles('Take photo', [file('huge.png', Buffer.alloc(20 * 2 ** 20 + 1))]);
  await phone.sees(/20 MB/);
  await phone.chooseFiles('Choose photo', [file('a.png'), file('b.png'), file('c.png')]);
  await phone.tap('Remove picture');
  const uploads = new RegExp(`/images[?]patientId=${patient.id}$`);
  const uploadsMayGo = page.waitForRequest(uploads);
  const letThrough = await holdRequests(phone, uploads);
  await dropNextAnswer(phone);
  await phone.tap('Send');
  await uploadsMayGo;
  await page.getByRole('progressbar', { name: 'Uploading picture' }).first().waitFor();
  letThrough();
  await eventually(async () =>
    expect(await page.getByRole('img', { name: 'Sent', exact: true }).count()).toBe(2),
  );
  expect(await repliesTo(patient)).toHaveLength(2);

  await phone.tap('Open picture');
  await phone.pause();
  const picture = page.getByRole('dialog').getByLabel('Picture', { exact: true });
  const isZoomed = times =>
    eventually(async () => expect((await picture.boundingBox()).width / 390).toBeCloseTo(times, 0));
  await isZoomed(1);
  const fingers = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    fingers.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 420, id })),
    });
  await touch('touchStart', 175, 215);
  for (const gap of range(25, 180, 5)) await touch('touchMove', 195 - gap, 195 + gap);
  await touch('touchEnd');
  await eventually(async () => expect((await picture.boundingBox()).width).toBeGreaterThan(780));
  const { x: before } = await picture.boundingBox();
  await touch('touchStart', 300);
  for (const x of range(290, 100, -10)) await touch('touchMove', x);
  await touch('touchEnd');
  await eventually(async () => expect((await picture.boundingBox()).x).toBeLessThan(before - 100));
  await page.mouse.dblclick(195, 420, { delay: 30 });
  await isZoomed(1);
  for (const times of [2, 4, 8]) {
    await phone.tap('Zoom in');
    await isZoomed(times);
  }
  await phone.tap('Close');

  await phone.chooseFiles('Choose photo', [file('words.png', Buffer.from('Only words'))]);
  await phone.tap('Send');
  await phone.sees(/^This file is not a picture/);
  await phone.tap('Discard unsent message');
  await phone.confirm('Discard');
  await phone.seesNo(NOT_SENT);
});

test('after ten minutes offline everything shows in order, and older pages load without a jump', async () => {
  const { owner, nurse, write, thread } = await openThread(server);
  const phone = await inThread(nurse);
  const { page } = phone;
  await page.context().setOffline(true);
  await phone.sees(/offline|reach the server/i);
  const lines = range(60).map(number => `Line ${number}`);
  for (const [number, text] of lines.entries()) {
    server.passTime({ minutes: 10 / lines.length });
    if (number % 3 === 0) await write(text);
    else await owner.post(`${thread}/${number % 3 === 1 ? 'replies' : 'notes'}`, { text });
  }
  expect(await phone.text(/^Line/).count()).toBe(0);
  const letThrough = await holdRequests(phone, /messages\?.*cursor/);
  await page.context().setOffline(false);
  await eventually(async () => expect((await linesInView(phone, /^Line/)).at(-1)).toBe('Line 59'));

  const seen = new Set();
  const scrollUpTo = line =>
    eventually(async () => {
      await scrollBy(phone, -250);
      const inView = await linesInView(phone, /^Line/);
      expect(lines.join()).toContain(inView.join());
      inView.forEach(text => seen.add(text));
      expect(inView[0]).toBe(line);
    }, 30000);
  (await linesInView(phone, /^Line/)).forEach(text => seen.add(text));
  await scrollUpTo('Line 11');
  await phone.settle();
  const before = await textsInView(phone, /^Line 1[12]$/);
  await Promise.all([page.waitForResponse(/cursor/), letThrough()]);
  await phone.sees('Line 10');
  await phone.settle();
  expect(await textsInView(phone, /^Line 1[12]$/)).toEqual(before);
  await scrollUpTo('Line 0');
  expect([...seen].sort()).toEqual([...lines].sort());
});
