// What every form does with lost answers, problems and unsaved input.
import { addDays } from '../rules/calendar.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { clinicWithForm, only } from '../server/__tests__/support/followUps.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { loseAnswers } from './support/network.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('a typo that is mended after a lost answer mends what was saved', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'tags' });
  await phone.tap('New tag');
  await phone.fill('Tag name', 'Wafrarin');
  await loseAnswers(phone, /:\d+\/tags$/);
  await phone.tap('Create tag');
  await phone.dialogs.getByRole('alert').waitFor();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.fill('Tag name', 'Warfarin');
  await phone.tap('Close');
  await phone.confirm('Keep editing');
  await phone.tap('Create tag', phone.page);
  await eventually(async () =>
    expect(await owner.getAll('/tags')).toMatchObject([{ name: 'Warfarin' }]),
  );
});

test('what cannot be amended says that the earlier try went through, and asks', async () => {
  const { owner, addPatient, template, assignmentsOf } = await clinicWithForm(server);
  const patient = await addPatient();
  const phone = await phones.of(owner, {
    path: `follow-ups/send?patientId=${patient.id}&templateId=${template.id}`,
  });
  await loseAnswers(phone, /\/assignments$/);
  await phone.tap('Send');
  await phone.sees(/connection|reach the server/);
  await phone.page.unrouteAll({ behavior: 'wait' });
  const [{ dueDate }] = await assignmentsOf(patient);
  await phone.fill('Due date', addDays(dueDate, 1));
  await phone.tap('Send');
  await phone.sees('Your earlier try went through');
  await phone.confirm('Cancel');
  await phone.sees(/^Your earlier try was saved/);
  expect(await assignmentsOf(patient)).toMatchObject([{ dueDate }]);
});

test('a problem is scrolled clear of the footer, and goes when another field mends it', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  const viewport = { width: 320, height: 420 };
  const phone = await phones.of(owner, { path: `patients/${id}/readings/new`, viewport });
  await phone.fill(/^Systolic/, '110');
  await phone.fill(/^Diastolic/, '120');
  await phone.field(/^Systolic/).scrollIntoViewIfNeeded();
  await phone.tap('Save');
  const problem = phone.text(/^Diastolic must be lower/);
  const isUncovered = text => {
    const { x, bottom } = text.getBoundingClientRect();
    return document.elementFromPoint(x + 1, bottom - 1) === text;
  };
  await eventually(async () => expect(await problem.evaluate(isUncovered)).toBe(true));
  await phone.fill(/^Systolic/, '160');
  await phone.seesNo(/^Diastolic must be lower/);
});

test('a double tap, or a tap after a lost answer, copies a starter form once', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'templates/starters' });
  const card = phone.page.getByRole('group', { name: /INR/ });
  await phone.page.route(/\/templates\?/, route => route.abort());
  await loseAnswers(phone, '**/templates/starter');
  await phone.doubleTap('Copy to studio', card);
  await phone.page
    .getByRole('status')
    .filter({ hasText: /connection|reach/ })
    .first()
    .waitFor();
  await phone.page.unroute('**/templates/starter');
  await Promise.all([
    phone.page.waitForResponse('**/templates/starter'),
    phone.tap('Copy to studio', card),
  ]);
  expect(await owner.getAll('/templates')).toHaveLength(1);
});

test('a new template whose answer was lost is made once, even after a restart', async () => {
  const { owner } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'templates/new' });
  phone.page.on('dialog', dialog => dialog.accept());
  await phone.fill('Title', 'Weekly');
  await phone.fill('Wording', 'Any bleeding?');
  await loseAnswers(phone, /:\d+\/templates$/);
  await phone.tap('Save');
  await phone.sees(/connection|reach the server/);
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.restart();
  await phone.tap('Save');
  await phone.seesNo('New template');
  expect(await owner.getAll('/templates')).toMatchObject([{ title: 'Weekly' }]);
});

test('answers whose filing went unheard say so, and mended ones become a correction', async () => {
  const { owner, addPatient, send, assignmentsOf } = await clinicWithForm(server);
  const patient = await addPatient();
  await send(only(patient));
  const [{ id }] = await assignmentsOf(patient);
  const phone = await phones.of(owner, { path: `follow-ups/${id}/fill` });
  await phone.fill('Systolic', '182');
  await phone.fill('Diastolic', '80');
  await loseAnswers(phone, '**/submit');
  await phone.tap('File answers');
  await phone.sees('These answers have been filed.');
  await phone.fill('Systolic', '128');
  await phone.tap('Correct it with my answers');
  await phone.fill('Reason', 'Digits swapped');
  await phone.tap('Save correction');
  await eventually(async () =>
    expect((await owner.get(`/assignments/${id}`)).answers).toMatchObject({ sys: 128, dia: 80 }),
  );
});

test('an open file stops naming a patient who has been deleted', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id, name } = await addPatient();
  const phone = await phones.of(owner, { path: `patients/${id}` });
  await phone.sees(name);
  await owner.delete(`/patients/${id}`, { confirmName: name });
  await phone.sees(/has been deleted/);
  await eventually(async () => expect(await phone.text(name).count()).toBe(0));
});
