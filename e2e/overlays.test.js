// Sheets and confirmations under real taps and keys.
import { addLinked, noticesOf } from '../server/__tests__/support/broadcasts.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { enterThread } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const GAPS_MS = [120, 450];

const focusOf = ({ page }) =>
  page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent);

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Taps a control, and `next` or the same spot `gapMs` after the shield goes up, by the page's clock. */
async function doubleTap(phone, name, gapMs, next) {
  const { clock, mouse } = phone.page;
  await phone.pause();
  const control = phone.control(name, await phone.front()).first();
  await control.and(phone.page.locator(':not([aria-busy="true"])')).click({ trial: true });
  const spot = await centreOf(control);

  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 60000);
  await mouse.click(...spot);
  await phone.page.getByTestId('tap-shield').waitFor();
  await clock.runFor(gapMs);
  await mouse.click(...(next ? await centreOf(phone.control(next)) : spot));
  await clock.resume();
}

async function openTagManager() {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.tap(/^Tags/);
  return phone;
}

async function openFile() {
  const clinic = await createClinic(server);
  const patient = await clinic.addPatient();
  const path = `patients/${patient.id}`;
  return { ...clinic, patient, phone: await phones.of(clinic.owner, { path }) };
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

test('Send can be tapped straight after a quick reply is picked', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { app } = await addLinkedPatient();
  await app.post('/companion/messages', { text: 'Hello' });
  await owner.post('/quick-replies', { title: 'Rest', text: 'Please rest.' });
  const phone = await enterThread(await phones.of(owner));
  await phone.tap('Quick replies');

  await doubleTap(phone, /^Rest/, 300, 'Send');

  await eventually(async () =>
    expect((await app.getAll('/companion/messages'))[0].text).toBe('Please rest.'),
  );
});

test('a double click that opens a sheet leaves the focus in its field', async () => {
  const phone = await openTagManager();
  await doubleTap(phone, 'New tag', 120);
  await phone.page.keyboard.type('Warfarin');
  expect(await phone.field('Tag name').inputValue()).toBe('Warfarin');
});

test.each(GAPS_MS)('two taps on Back, %i ms apart, leave one screen', async gapMs => {
  const { phone, patient } = await openFile();
  await phone.tap('Edit patient');
  await phone.page.waitForURL(/edit$/);

  await doubleTap(phone, 'Back', gapMs);

  await phone.pause();
  await phone.sees('Patient invite code');
  expect(phone.page.url()).toBe(`${server.url}/app/patients/${patient.id}`);
});

test('the browser’s Back closes one layer at a time, also where it cannot be refused', async () => {
  const phone = await openTagManager();
  await phone.tap('New tag');
  await phone.fill('Tag name', 'Warfarin');

  // The first asks whether to discard, and the second closes that question.
  expect([await phone.pressBack(), await phone.pressBack()]).toEqual([true, false]);
  await phone.page.getByRole('alertdialog').waitFor({ state: 'hidden' });
  await phone.pause();
  expect(await phone.field('Tag name').inputValue()).toBe('Warfarin');
  await phone.page.waitForURL(/tags$/);

  await phone.pressBack();
  await phone.confirm('Discard');
  await phone.control('New tag').waitFor();
  await phone.pressBack();
  await phone.field('Name, pinyin or phone ending').waitFor();
});

test('the browser’s Back from a form asks, and leaves on a yes', async () => {
  const { phone } = await openFile();
  await phone.tap('Edit patient');
  await phone.fill(/^Name/, 'Zhang Wen');
  await phone.pressBack();
  await phone.confirm('Keep editing');
  expect(await phone.field(/^Name/).inputValue()).toBe('Zhang Wen');

  await phone.pressBack();
  await phone.confirm('Discard');
  await phone.sees('Patient invite code');
});

test('a reload warns only while a sheet holds input', async () => {
  const phone = await openTagManager();
  const warnings = [];
  phone.page.on('dialog', dialog => {
    warnings.push(dialog.type());
    return dialog.accept();
  });
  await phone.tap('New tag');
  await phone.restart();
  expect(warnings).toEqual([]);

  await phone.tap('New tag');
  await phone.fill('Tag name', 'Warfarin');
  await phone.restart();
  expect(warnings).toEqual(['beforeunload']);
});

test('a question goes when its screen does, or its patient', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  const phone = await phones.of(owner, { path: 'patients' });
  const askToArchive = async () => {
    await phone.tap(/Zhang Wei/);
    await phone.tap('Archive');
    await phone.sees('Archive Zhang Wei?');
  };

  await askToArchive();
  // Unlike the user's Back, a script's is not taken by the layer.
  await phone.page.evaluate(() => history.back());
  await phone.seesNo('Archive Zhang Wei?');
  expect(await owner.get(`/patients/${id}`)).toMatchObject({ status: 'active' });

  await askToArchive();
  await owner.delete(`/patients/${id}`, { confirmName: 'Zhang Wei' });
  await phone.seesNo('Archive Zhang Wei?');
});
