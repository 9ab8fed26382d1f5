// The levels of attention rules, and the update of a starter form's copy.
import { starterForm } from '../rules/followUps/starters.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { createTemplate } from '../server/services/followUps/templates.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const INR = ['For review: below 2, above 3', 'Urgent: 4 or more'];

/** The INR form as it was before rules had levels. */
async function withOldCopy() {
  const { owner, studio } = await createClinic(server);
  const form = starterForm('inr', 'en');
  form.questions[0].attention = { answers: [], below: 2, above: 3 };
  const { id } = await server.write({ studio, user: owner.user }, scope =>
    createTemplate(scope, { ...form, starter: 'inr en' }),
  );
  return { owner, path: `/templates/${id}` };
}

test('levels and urgent bounds are shown, edited, and kept by other edits and by duplicating', async () => {
  const { owner } = await createClinic(server);
  const { id } = await owner.post('/templates/starter', { name: 'inr', language: 'en' });
  const phone = await phones.of(owner, { path: `templates/${id}` });
  await phone.sees(...INR, 'For review: Yes');
  expect(await phone.text('Update available').count()).toBe(0);
  await phone.tap('Edit template');
  await phone.sees(/yet to open follow the newest version/, ...INR);

  await phone.tap(/^3\. /);
  await phone.tap('Urgent');
  await phone.sees(/^The team is alerted at once/);
  await phone.tap(/^1\. /);
  await phone.sees('Urgent: Yes');
  await phone.fill('Wording', 'INR today');
  await phone.tap('Duplicate question');
  await phone.fill('Urgent below', '5');
  await phone.tap('Save');
  await phone.sees(/every answer would need attention/);
  await phone.fill('Urgent below', '1.5');
  await phone.tap('Add question');
  await phone.fill(
    'Wording',
    'Anything else?',
    phone.page.getByRole('group', { name: 'Question 6' }),
  );
  await phone.tap('Text', phone.page.getByRole('group', { name: 'Question 6' }));
  await phone.sees(/^A text answer goes through the alarm wording/);
  await phone.tap('Save');
  await phone.seesNo('Edit template');
  await phone.sees('Urgent: below 1.5, 4 or more');

  const inr = { below: 2, above: 3, level: 'review', urgentFrom: 4 };
  expect((await owner.get(`/templates/${id}`)).questions.map(one => one.attention)).toMatchObject([
    { ...inr, urgentBelow: null },
    { ...inr, urgentBelow: 1.5 },
    null,
    { answers: [true], level: 'urgent' },
    null,
    null,
  ]);
});

test('an unedited copy is offered the update, which shows its changes and happens once', async () => {
  const { owner, path } = await withOldCopy();
  const phone = await phones.of(owner, { path: 'templates' });
  await phone.tap(/Update available/);
  await phone.tap('See what changes');
  await phone.sees(/Your clinic must approve/);
  const changes = phone.dialogs.getByRole('group');
  expect(await changes.count()).toBe(1);
  expect(await changes.innerText()).toMatch(
    /^Latest INR\nNow\n[^]*For review: below 2, above 3\nAfter the update\n[^]*Urgent: 4 or more/,
  );

  await phone.page.route('**/starter-update', route => route.abort());
  await phone.tap('Approve and update');
  await phone.sees(/reach the server|connection/);
  expect((await owner.get(path)).version).toBe(1);
  await phone.page.unroute('**/starter-update');
  await phone.page.route('**/starter-update', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.tap('Approve and update');
  await phone.seesNo('Starter form update');
  await phone.sees('4 questions · Version 2', ...INR);
  await phone.tap('Back');
  await phone.seesNo('Update available');
  expect((await owner.get(path)).version).toBe(2);
});

test('a colleague’s edit is not replaced by an update that was on screen', async () => {
  const { owner, path } = await withOldCopy();
  const phone = await phones.of(owner, { path: path.slice(1) });
  await phone.tap('See what changes');
  await phone.page.route('**/starter-update', async route => {
    await owner.patch(path, { title: 'Our INR' });
    await route.continue();
  });
  await phone.tap('Approve and update');
  await phone.sees(/has been edited since it was copied/, 'Our INR');
  await phone.seesNo('Update available');
  expect((await owner.get(path)).questions[0].attention.urgentFrom).toBeUndefined();
});
