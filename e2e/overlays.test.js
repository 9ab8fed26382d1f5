// Sheets and confirmations under real taps and keys.
import { addLinked, noticesOf } from '../server/__tests__/support/broadcasts.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const GAPS_MS = [120, 450];

const focusOf = ({ page }) =>
  page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent);

/** Taps a control, and the same spot `gapMs` after its layer opens or closes, by the page's clock. */
async function doubleTap(phone, name, gapMs) {
  const { clock, mouse } = phone.page;
  await phone.pause();
  const control = phone.control(name, await phone.front()).first();
  await control.and(phone.page.locator(':not([aria-busy="true"])')).click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapThere = () => mouse.click(x + width / 2, y + height / 2);

  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 60000);
  await tapThere();
  await phone.page.getByTestId('tap-shield').waitFor();
  await clock.runFor(gapMs);
  await tapThere();
  await clock.resume();
}

async function openFile() {
  const clinic = await createClinic(server);
  const patient = await clinic.addPatient();
  const path = `patients/${patient.id}`;
  return { phone: await phones.of(clinic.owner, { path }) };
}

test('a double tap on a broadcast’s Send stops at the review', async () => {
  const clinic = await createClinic(server);
  const [patient] = await addLinked(clinic, ['Ai']);
  const phone = await phones.of(clinic.owner, { path: 'broadcasts/new' });
  await phone.tap(/^All/);
  await phone.fill('Notice', 'Stop batch 42.');

  for (const gapMs of GAPS_MS) {
    await doubleTap(phone, 'Send', gapMs);
    await phone.pause();
    await phone.sees('Send to 1 patient?');
    await phone.tap('Close', phone.page.getByRole('dialog'));
  }
  expect(await noticesOf(patient)).toEqual([]);
});

test('the second tap of a pair neither dismisses a question nor reaches what was under it', async () => {
  const { phone } = await openFile();
  const question = phone.page.getByRole('alertdialog');
  await phone.page.evaluate(() => {
    window.reached = [];
    document.addEventListener(
      'click',
      ({ target }) => {
        window.reached.push(target.closest('[role="button"]')?.ariaLabel ?? target.dataset.testid);
      },
      true,
    );
  });

  for (const gapMs of GAPS_MS) {
    await doubleTap(phone, 'Archive', gapMs);
    await phone.pause();
    expect(await question.count()).toBe(1);
    await doubleTap(phone, 'Cancel', gapMs);
    expect(await question.count()).toBe(0);
    expect(await phone.page.evaluate(() => window.reached.splice(0))).toEqual([
      'Archive',
      'tap-shield',
      'Cancel',
      'tap-shield',
    ]);
  }

  await phone.tap('Archive');
  await phone.pause();
  await phone.page.mouse.click(10, 10);
  await question.waitFor({ state: 'hidden' });
});

test('a double tap that closes two layers leaves the sheet under them open', async () => {
  const { owner } = await createClinic(server);
  await owner.post('/saved-notices', { title: 'Holiday', text: 'We are closed on Friday.' });
  const phone = await phones.of(owner, { path: 'broadcasts/new' });
  await phone.tap('Saved notices');
  await phone.tap(/^Edit /);
  await phone.page.getByRole('dialog').getByRole('textbox').first().fill('Spring Festival');
  await phone.tap('Close');

  await doubleTap(phone, 'Discard', 120);

  await phone.pause();
  await phone.control(/^Edit Holiday/).waitFor();
  expect(await phone.dialogs.count()).toBe(1);
});

test('the focus stays in the top layer, Escape closes it, and the focus goes back', async () => {
  const { phone } = await openFile();
  const { keyboard } = phone.page;
  await phone.control('Delete patient').focus();
  await keyboard.press('Enter');
  await phone.page.getByRole('dialog').waitFor();
  await keyboard.press('Enter');

  const visited = new Set();
  for (let step = 0; step < 12; step += 1) {
    await keyboard.press('Tab');
    visited.add(
      await phone.page.evaluate(
        () =>
          document.activeElement === document.body ||
          Boolean(document.activeElement.closest('[role="dialog"]')),
      ),
    );
  }
  expect([...visited]).toEqual([true]);

  await phone.field(/to confirm/).focus();
  await keyboard.press('Escape');
  await phone.dialogs.waitFor({ state: 'hidden' });
  expect(await focusOf(phone)).toBe('Delete patient');
});

test('typing in a sheet keeps its caret, and a Chinese word in the making', async () => {
  const { phone } = await openFile();
  const { keyboard } = phone.page;
  await phone.tap('Delete patient');
  const field = phone.field(/to confirm/);
  await field.fill('Zg');
  await keyboard.press('ArrowLeft');
  await keyboard.type('han');
  expect(await field.inputValue()).toBe('Zhang');

  const inputMethod = await phone.page.context().newCDPSession(phone.page);
  for (const text of ['w', 'we', 'wei']) {
    const end = text.length;
    await inputMethod.send('Input.imeSetComposition', {
      text,
      selectionStart: end,
      selectionEnd: end,
    });
  }
  // This Escape belongs to the input method.
  await keyboard.press('Escape');
  await inputMethod.send('Input.insertText', { text: '伟' });
  expect(await field.inputValue()).toBe('Zhan伟g');
});

test('a question that names a patient does not stay on top of Studio Setup', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const nurse = await addMember();
  const { id } = await addPatient();
  const phone = await phones.of(nurse, { path: `patients/${id}` });
  await phone.tap('Archive');
  await phone.sees('Archive Zhang Wei?');

  await owner.delete(`/studio/members/${nurse.user.id}`);

  await phone.sees('Studio Setup');
  expect(await phone.page.locator('body').textContent()).not.toContain('Zhang Wei');
  expect(await owner.get(`/patients/${id}`)).toMatchObject({ status: 'active' });
});
