// A conversation opens at its first unread message, and only what has been on screen is read.
import range from 'lodash/range.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import { enterThread, holdRequests, linesInView, REPLY, scrollBy } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const DOSE = 'I took a double dose';
const TO_LATEST = 'Go to the latest message';
const ABOVE = /^Unread above/;

const shows = (phone, line) =>
  eventually(async () => expect(await linesInView(phone, line)).toHaveLength(1));

// Several times as long as a message must be on screen to count.
const linger = ({ page }) => page.waitForTimeout(1200);

/** A thread that the owner has read, with the means to add to it and to ask what is unread. */
async function readThread() {
  const clinic = await openThread(server);
  const { owner, patient, thread, write } = clinic;
  await owner.post(`${thread}/read`, { seq: 1 });
  const unread = async () => (await owner.get(thread)).unread[owner.user.id];
  return {
    ...clinic,
    unread,
    isAllRead: () => eventually(async () => expect(await unread()).toBeUndefined()),
    async writeLines(count) {
      for (const number of range(count)) await write(`Line ${number}`);
    },
    async sendPhoto() {
      const { url: imageUrl } = await patient.app.upload('/companion/images', PICTURE);
      return write('', { imageUrl });
    },
  };
}

/** Scrolls down at a reader's pace until nothing is unread. */
const readOn = (phone, unread) =>
  eventually(async () => {
    await phone.page.waitForTimeout(700);
    await scrollBy(phone, 250);
    expect(await unread()).toBeFalsy();
  }, 60000);

test('“I took a double dose”, then two photos: the text shows first, and stays when room is lost', async () => {
  const { owner, write, sendPhoto, unread, isAllRead } = await readThread();
  await write(DOSE);
  await sendPhoto();
  const last = await sendPhoto();
  const phone = await phones.of(owner, { viewport: { width: 390, height: 740 } });
  const showSummary = await holdRequests(phone, /consultation-context/);
  await phone.tap(/^Zhang Wei/);
  await phone.field(REPLY).waitFor();
  await shows(phone, DOSE);
  showSummary();
  await phone.sees(/^CHA₂DS₂-VASc/, 'New messages');
  await linger(phone);
  await shows(phone, DOSE);
  expect((await unread()).fromSeq).toBeGreaterThan(2);
  expect((await unread()).fromSeq).toBeLessThanOrEqual(last.seq);
  await phone.page.getByRole('img', { name: /^Unread below/ }).waitFor();

  await phone.page.setViewportSize({ width: 390, height: 1400 });
  await isAllRead();
  await phone.page.setViewportSize({ width: 390, height: 740 });
  await linger(phone);
  await shows(phone, DOSE);
});

test('with pages of unread, what a jump and a reply skip stays unread, and a button leads back', async () => {
  const { owner, patient, writeLines, unread } = await readThread();
  await writeLines(120);
  const phone = await enterThread(await phones.of(owner));
  await shows(phone, 'Line 0');
  await eventually(async () => expect((await unread()).count).toBeLessThan(120));
  await linger(phone);
  const before = await unread();
  expect(before.count).toBeGreaterThan(110);

  await phone.tap(TO_LATEST);
  await shows(phone, 'Line 119');
  await phone.sees(ABOVE);
  await phone.fill(REPLY, 'Please rest.');
  await phone.tap('Send');
  await phone.tap('Send anyway');
  await eventually(async () =>
    expect((await patient.app.get('/companion/messages')).items[0].text).toBe('Please rest.'),
  );
  await linger(phone);
  expect(await unread()).toEqual(before);

  await phone.tap(ABOVE);
  await shows(phone, `Line ${before.fromSeq - 2}`);
  await eventually(async () => expect((await unread()).count).toBeLessThan(before.count));
  await phone.seesNo(ABOVE);
});

test('a burst stops at its first unseen message, and one taller than the screen is read in parts', async () => {
  const { owner, write, writeLines, unread } = await readThread();
  const phone = await enterThread(await phones.of(owner));
  await phone.tap('More actions');
  await write(`Start ${'and so on '.repeat(90)}`);
  await writeLines(8);
  await phone.page.keyboard.press('Escape');
  await shows(phone, /^Start/);
  await linger(phone);
  expect(await unread()).toEqual({ fromSeq: 2, count: 9 });
  await readOn(phone, unread);

  await write('One more');
  await shows(phone, 'One more');
});

test('nothing is read under a sheet, under another screen or in the background', async () => {
  const { owner, write, unread, isAllRead } = await readThread();
  const phone = await enterThread(await phones.of(owner));
  const setVisibility = value =>
    phone.page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  for (const [leave, comeBack] of [
    [() => phone.tap('More actions'), () => phone.page.keyboard.press('Escape')],
    [() => phone.tap('Open patient file'), () => phone.tap('Back')],
    [() => setVisibility('hidden'), () => setVisibility('visible')],
  ]) {
    await leave();
    const { seq } = await write('Are you there?');
    await linger(phone);
    expect(await unread()).toEqual({ fromSeq: seq, count: 1 });
    await comeBack();
    await isAllRead();
  }
});

test.each([12, 70])(
  'a phone that saved the thread %i messages ago opens at the first',
  async count => {
    const { owner, thread, writeLines, unread } = await readThread();
    const phone = await enterThread(await phones.of(owner));
    await linger(phone);
    await phone.page.goto('about:blank');
    await writeLines(count);
    const letThrough = await holdRequests(phone, url => url.pathname.startsWith('/consultations'));
    await phone.page.goto(`${server.url}/app${thread}`);
    await shows(phone, 'My heart is racing.');
    letThrough();
    await shows(phone, 'Line 0');
    await linger(phone);
    await shows(phone, 'Line 0');
    expect((await unread()).count).toBeGreaterThan(count - 10);
    expect((await unread()).count).toBeLessThan(count);
  },
);

test('opening at a later message leaves the earlier ones unread; a failed read is sent again', async () => {
  const { owner, thread, writeLines, unread } = await readThread();
  await writeLines(14);
  const phone = await phones.of(owner, { path: `${thread.slice(1)}?seq=14` });
  await shows(phone, 'Line 12');
  await phone.sees(ABOVE);
  await linger(phone);
  expect(await unread()).toEqual({ fromSeq: 2, count: 14 });

  let failures = 0;
  await phone.page.route('**/read', route => route.abort().then(() => (failures += 1)));
  await phone.tap(ABOVE);
  await shows(phone, 'Line 0');
  await eventually(() => expect(failures).toBeGreaterThan(3));
  await phone.page.unroute('**/read');
  await eventually(async () => expect((await unread())?.fromSeq).not.toBe(2));
});

test('team chat opens at the first unread message, and writing reads nothing unseen', async () => {
  const { owner, nurse } = await openThread(server);
  const { id } = await nurse.post('/conversations', { memberIds: [owner.user.id] });
  const room = `/conversations/${id}`;
  for (const number of range(55)) await nurse.post(`${room}/messages`, { text: `Line ${number}` });
  const unread = async () => (await owner.get(room)).unreadCount;
  const phone = await phones.of(owner, { path: `chat/${id}` });
  await shows(phone, 'Line 0');
  await phone.sees('New messages');
  await eventually(async () => expect(await unread()).toBeLessThan(55));
  await linger(phone);
  const before = await unread();
  expect(before).toBeGreaterThan(40);

  await phone.fill('Message', 'On my way.');
  await phone.tap('Send');
  await shows(phone, 'On my way.');
  await phone.page.getByRole('img', { name: 'Sent', exact: true }).waitFor();
  expect(await unread()).toBe(before);

  await phone.tap(ABOVE);
  await shows(phone, `Line ${55 - before}`);
  await readOn(phone, unread);
});
