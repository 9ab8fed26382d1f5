// What is dangerous shows where staff answer, and stays until a member resolves it.
import range from 'lodash/range.js';
import { bp, clinicWithPatient } from '../server/__tests__/support/concerns.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { hasStored, storedNames } from './support/storedBytes.js';
import { holdRequests, linesInView, REPLY } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

// A Monday morning in the studio.
beforeEach(() => server.setTime('2030-03-04T02:00:00Z'));

const TAKE = 'I’m on it';
const INR = 'Latest INR: 4.2 · Have you had any bleeding: Yes';
const INR_ANSWERS = { inr: 4.2, bleeding: true, sites: ['Gums'] };
const LISTS = /\/concerns\?/;

const badgeOf = ({ page }) => page.getByRole('tab', { name: /Consultations/ });
const showsInOrder = (phone, pattern, lines) =>
  eventually(async () => expect(await linesInView(phone, pattern)).toEqual(lines));
const tickOf = phone => phone.control(/^(Resolve with this reply|This reply resolves)/);
const hasOpen = (patient, sources) =>
  eventually(async () =>
    expect((await patient.concerns()).map(({ source }) => source)).toEqual(sources),
  );
const failWith500 = route => route.fulfill({ status: 500, json: { code: 'server_error' } });

describe('the Consultations tab', () => {
  test('shows urgent readings, messages and answers live, once each, under any filter and search', async () => {
    const { owner, patient, addActivePatient } = await clinicWithPatient(server);
    const [li, wang] = [
      await addActivePatient({ name: 'Li Na' }),
      await addActivePatient({ name: '王芳' }),
    ];
    const phone = await phones.of(owner);
    await phone.sees('No consultations yet');

    await patient.upload(bp(220, 130));
    await phone.sees('1 urgent patient · 1 not taken', 'BP 220/130', /^Nobody is on it/);
    await phone.text('1', badgeOf(phone)).waitFor();

    await li.write('Can I swim?');
    await wang.write('突然右手抬不起来，嘴歪了');
    await phone.sees('2 urgent patients · 2 not taken', '“突然右手抬不起来，嘴歪了”');
    await showsInOrder(phone, /^(Zhang Wei|Li Na|王芳)$/, ['Zhang Wei', '王芳', 'Li Na']);
    // One who is both urgent and unread counts once.
    await phone.text('3', badgeOf(phone)).waitFor();

    await phone.tap(/^Closed/);
    await phone.sees('Nothing under this filter');
    await showsInOrder(phone, /^(Zhang Wei|Li Na|王芳)$/, ['Zhang Wei', '王芳']);
    await phone.fill('Search patients or messages', 'no such thing');
    await phone.sees('Nothing found', 'BP 220/130', '1 more urgent');

    const questions = [{ id: 'how', text: 'How are you?', type: 'text' }];
    const form = await owner.post('/templates', { title: 'Check', questions });
    await li.answer(form, { how: 'severe chest pain and fainted' });
    await expect(wang.upload({ kind: 'spo2', spo2: 65 })).rejects.toMatchObject({ status: 400 });
    await phone.tap(/^3 urgent patients/);
    await phone.sees('“severe chest pain and fainted”', 'SpO₂ 65% (out of range, not filed)');
    await phone.tap(/Li Na/);
    await phone.sees('Urgent · Alarm wording');
  });

  test('40 urgent patients leave the inbox on screen, and those not taken come first', async () => {
    const { owner, nurse, patient, addPatient } = await clinicWithPatient(server);
    for (const number of range(40)) {
      const { id } = await addPatient({ name: `Patient ${number}` });
      await nurse.post(`/patients/${id}/readings`, bp(200, 100));
      server.passTime({ seconds: 1 });
    }
    await patient.write('Can I swim?');
    const [first] = await owner.getAll('/concerns');
    await nurse.post('/concerns/take', { ids: [first.id] });
    const phone = await phones.of(owner);
    await phone.sees('40 urgent patients · 39 not taken');
    await showsInOrder(phone, /^(Patient \d+|Zhang Wei)$/, ['Patient 1', 'Patient 2', 'Zhang Wei']);
    await phone.tap('38 more urgent');
    await eventually(async () => {
      await phone.page.mouse.wheel(0, 2000);
      expect((await linesInView(phone, /^Patient \d+$/)).at(-1)).toBe('Patient 0');
    });
    await phone.sees(/^Nurse Wu is on it/);
  });

  test('an urgent thread that is answered and handed over stays first, in Open and in Mine', async () => {
    const { owner, nurse, patient, addActivePatient } = await clinicWithPatient(server);
    const routine = await (await addActivePatient({ name: 'Li Na' })).write('Can I swim?');
    await owner.post(`/consultations/${routine.threadId}/claim`);
    const thread = `/consultations/${(await patient.write('I passed out')).threadId}`;
    const phone = await phones.of(owner);
    await phone.tap(/^Open/);
    await phone.tap('More filters');
    await phone.tap(/^Mine/);
    await phone.tap('Done');

    await nurse.post(`${thread}/replies`, { text: 'A doctor will reply.' });
    await nurse.post(`${thread}/handover`, { toUserId: owner.user.id });
    await phone.sees('Nurse Wu: A doctor will reply.', 'Answered', '“I passed out”');
    await showsInOrder(phone, /^(Zhang Wei|Li Na)$/, ['Zhang Wei', 'Li Na']);
  });
});

describe('a thread', () => {
  test('the INR stands first in the row, the thread, the Summary and Needs review', async () => {
    const { owner, patient, starter, addActivePatient } = await clinicWithPatient(server);
    for (const name of ['Ai', 'Bo']) await (await addActivePatient({ name })).upload(bp(140, 80));
    await patient.upload(bp(143, 85));
    server.passTime({ hours: 1 });
    await patient.answer(await starter('inr'), INR_ANSWERS);
    await patient.write('I had a small nosebleed.');
    const said = /^(Latest INR.*|BP 14\d\/8\d)$/;

    const phone = await phones.of(owner);
    await phone.sees(INR, /^Nobody is on it · 1 more/);
    await phone.tap(/^Zhang Wei/);
    await showsInOrder(phone, said, [INR, 'BP 143/85']);
    await phone.doubleTap(TAKE);
    await phone.sees(/^You are on it/);
    expect(await patient.concerns()).toMatchObject([{ takenByName: 'Dr Lin' }, { takenBy: null }]);

    await phone.open(`patients/${patient.id}`);
    await phone.sees(INR, 'You are on it', 'BP 143/85');
    await phone.tap('Open the form');
    await phone.sees('Urgent · Needs attention', 'You are on it');

    await phone.open('follow-ups');
    await showsInOrder(phone, said, [INR, 'BP 140/80', 'BP 140/80']);
  });

  test('a pulse of 190 does not look fine in the summary, and the menu’s switch leaves it open', async () => {
    const { owner, patient } = await clinicWithPatient(server);
    await patient.upload(bp(118, 76, 190));
    const { threadId } = await patient.write('Hello');
    const phone = await phones.of(owner, { path: `consultations/${threadId}` });
    await phone.sees('Pulse 190 · BP 118/76', 'BP 118/76 mmHg · Pulse 190 · Urgent value · Today');

    await phone.tap('More actions');
    await phone.sees('A reading or an answer is urgent already');
    await phone.tap('Urgent');
    await hasOpen(patient, expect.arrayContaining(['reading', 'message']));
    await patient.write('I passed out');
    await phone.sees(/^Alerts the team/);
    await eventually(async () => expect(await phone.page.getByText(/1 more/).count()).toBe(1));
    await phone.tap('Urgent');
    await phone.confirm('Resolve');
    await hasOpen(patient, ['reading']);
  });

  test('closing asks, and resolves only what is ticked', async () => {
    const { owner, patient } = await clinicWithPatient(server);
    await patient.upload(bp(150, 95));
    const { threadId } = await patient.write('I passed out');
    const phone = await phones.of(owner, { path: `consultations/${threadId}` });
    await phone.sees('I passed out');
    await phone.tap('Close');
    await phone.sees(/^Tick the concerns/, 'Close consultation');
    await phone.tap(/I passed out/);
    await phone.tap('Resolve and close');
    await phone.sees('Closed', 'BP 150/95');
    await hasOpen(patient, ['reading']);
  });
});

describe('a reply', () => {
  async function urgentThread() {
    const clinic = await clinicWithPatient(server);
    const { threadId } = await clinic.patient.write('I passed out');
    const phone = await phones.of(clinic.owner, { path: `consultations/${threadId}` });
    await phone.sees('I passed out', '“I passed out”');
    return { ...clinic, phone };
  }

  test('resolves nothing unless ticked, and its withdrawal brings the concern back', async () => {
    const { phone, patient } = await urgentThread();
    await phone.fill(REPLY, 'Are you alone?');
    await phone.tap('Send');
    await phone.sees('Answered');
    await hasOpen(patient, ['message']);

    await phone.fill(REPLY, 'Call 120.');
    await tickOf(phone).click();
    await phone.tap('Send');
    await phone.seesNo('“I passed out”');
    await hasOpen(patient, []);

    await phone.text('Call 120.').click({ delay: 700 });
    await phone.tap('Withdraw');
    await phone.confirm('Withdraw');
    await phone.sees('“I passed out”');
    await phone.fill(REPLY, 'Sorry');
    expect(await tickOf(phone).getAttribute('aria-checked')).toBe('false');
  });

  test('keeps what it resolves through a failure, a restart and a hold, and gains nothing', async () => {
    const { phone, patient } = await urgentThread();
    await phone.fill(REPLY, 'Call 120.');
    await tickOf(phone).click();
    await phone.page.route('**/replies', route => route.abort());
    await phone.tap('Send');
    await phone.sees(/^Not sent/, /^Resolves once your reply is sent/);

    const later = await patient.write('I passed out again');
    await phone.restart();
    await phone.page.unroute('**/replies');
    await phone.tap(/^Not sent/);
    await phone.tap('Send anyway');
    await eventually(async () =>
      expect(await patient.concerns()).toMatchObject([{ sourceId: later.id }]),
    );
    await phone.sees('“I passed out again”');
  });

  test('is told which of several to resolve, and keeps that when it is held and edited', async () => {
    const { phone, patient, owner } = await urgentThread();
    await patient.upload(bp(220, 130));
    await phone.sees('BP 220/130');
    await phone.fill(REPLY, 'Measure again.');
    await tickOf(phone).click();
    await phone.tap(/^BP 220/, phone.dialogs);
    await phone.tap('Done');
    await patient.write('Hello?');
    await phone.sees('Hello?');
    // Until it counts as seen, the edited reply would be held again.
    await eventually(async () => expect((await owner.get('/consultations/counts')).unread).toBe(0));
    await phone.tap('Send');
    await phone.tap('Edit');
    await phone.sees('This reply resolves 1 of 2');
    await phone.tap('Send');
    await hasOpen(patient, ['message']);
  });
});

describe('a concern', () => {
  async function openedByLink() {
    const clinic = await clinicWithPatient(server);
    await clinic.patient.upload(bp(220, 130));
    const [{ id }] = await clinic.patient.concerns();
    const phone = await phones.of(clinic.owner, { path: `concerns/${id}` });
    await phone.sees('BP 220/130', 'Nobody is on it');
    const notes = async () =>
      (await clinic.owner.getAll(`/patients/${clinic.patient.id}/records`)).map(({ body }) => body);
    return { ...clinic, phone, id, notes };
  }

  test('is taken, given back and taken over, and a double tap does not undo itself', async () => {
    const { phone, nurse, patient, id } = await openedByLink();
    await phone.control(TAKE).click();
    await phone.tap('Give back');
    await phone.confirm('Cancel');
    expect(await patient.concerns()).toMatchObject([{ takenByName: 'Dr Lin' }]);
    await phone.tap('Give back', phone.page);
    await phone.confirm('Give back');
    await phone.sees('Nobody is on it');

    await nurse.post('/concerns/take', { ids: [id] });
    await phone.sees('Nurse Wu is on it');
    await phone.tap('Take over', phone.page);
    await phone.confirm('Take over');
    await phone.sees('You are on it');
    await phone.tap('Open the readings', phone.page);
    await phone.sees('220/130 mmHg');
  });

  test('a note outlasts a failed save and a lost answer, and is filed once', async () => {
    const { phone, patient, notes } = await openedByLink();
    await phone.tap('Resolve');
    await phone.fill(/^What was done/, 'Sent to emergency.');
    await phone.tap('Close');
    await phone.confirm('Keep editing');

    await phone.page.route('**/concerns/resolve', failWith500);
    await phone.tap('Resolve', phone.page.getByRole('dialog'));
    await phone.page.getByRole('dialog').getByRole('alert').waitFor();
    await hasOpen(patient, ['reading']);

    await phone.page.route('**/concerns/resolve', route => route.fetch().then(() => route.abort()));
    await phone.tap('Resolve');
    await phone.sees(/This needs a connection/);
    await phone.page.unroute('**/concerns/resolve');
    const letThrough = await holdRequests(phone, '**/concerns/resolve');
    await phone.doubleTap('Resolve', phone.dialogs);
    letThrough();
    await phone.seesNo('Resolve this concern');
    await phone.sees('Resolved by Dr Lin');
    expect(await notes()).toEqual(['Sent to emergency.']);

    await phone.open(`patients/${patient.id}?section=timeline`);
    await phone.sees('Concern resolved', 'BP 220/130', /^Was urgent/, 'Sent to emergency.');
    expect(await phone.control('Edit record').count()).toBe(0);
  });

  test('that a colleague resolves meanwhile says so, and keeps both notes', async () => {
    const { phone, nurse, id, notes } = await openedByLink();
    await phone.tap('Resolve');
    await phone.fill(/^What was done/, 'Called him.');
    await nurse.post(`/concerns/${id}/resolve`, { note: 'Cuff was loose.' });
    await phone.page.getByText('Resolved by Nurse Wu').waitFor();
    await phone.tap('Resolve');
    await phone.sees('This had already been resolved. Your note is filed.', 'Cuff was loose.');
    expect(await phone.control(TAKE).count()).toBe(0);
    expect((await notes()).sort()).toEqual(['Called him.', 'Cuff was loose.']);
  });

  test('of a form says on the form who resolved it', async () => {
    const { owner, nurse, patient, starter } = await clinicWithPatient(server);
    const { id } = await patient.answer(await starter('inr'), INR_ANSWERS);
    const phone = await phones.of(owner, { path: `follow-ups/${id}` });
    await phone.sees('Urgent', 'Nobody is on it');
    const [concern] = await patient.concerns();
    await nurse.post(`/concerns/${concern.id}/resolve`, { note: 'Dose held.' });
    await phone.sees('Resolved by Nurse Wu', /^Was urgent/, 'Dose held.');
    await phone.seesNo('Mark reviewed');
  });
});

test('Needs review folds repeats, fits six rows, and resolves together only what is not urgent', async () => {
  const { owner, patient, addActivePatient, review } = await clinicWithPatient(server);
  for (const systolic of range(141, 147)) {
    await patient.upload(bp(systolic, 80));
    server.passTime({ hours: 10 });
  }
  const others = [];
  for (const name of ['Ai', 'Bo', 'Cai', 'Du', 'En', 'Fu']) {
    others.push(await addActivePatient({ name }));
    await others.at(-1).upload(name === 'Fu' ? bp(220, 130) : bp(150, 80));
    server.passTime({ minutes: 1 });
  }
  const phone = await phones.of(owner, { path: 'follow-ups' });
  await phone.sees('6 flagged readings since Monday');
  const names = /^(Zhang Wei|Ai|Bo|Cai|Du|En|Fu)$/;
  await showsInOrder(phone, names, ['Fu', 'Zhang Wei', 'Ai', 'Bo', 'Cai', 'Du', 'En']);

  await phone.tap('Select several');
  await phone.tap(/Fu/);
  await phone.sees('Urgent concerns are resolved one patient at a time.', '0 selected');
  await phone.tap('Select all shown');
  await phone.sees('6 selected');
  await others[0].upload(bp(230, 120));
  await phone.sees('5 selected');
  await phone.tap('Resolve');
  await phone.sees('Resolve 10 concerns');
  await others[1].upload(bp(160, 80));
  await phone.page.getByText('BP 160/80').waitFor();
  await phone.tap('Resolve');
  await showsInOrder(phone, names, ['Fu', 'Ai', 'Bo']);
  expect((await review()).at(-1).concerns).toMatchObject([{ count: 1, detail: { systolic: 160 } }]);

  await phone.tap(/Fu/, phone.page);
  await phone.tap('Resolve');
  await phone.tap('Resolve', phone.dialogs);
  await showsInOrder(phone, names, ['Ai', 'Bo']);
});

describe('without the server', () => {
  const isServerCall = ({ pathname }) => !pathname.startsWith('/app');

  async function cutOff(phone, path) {
    await phone.page.route(isServerCall, route => route.abort());
    await phone.open(path);
  }

  test('a failure to load never looks like none', async () => {
    const { owner, patient } = await clinicWithPatient(server);
    await patient.write('I passed out');
    const phone = await phones.fresh();
    await phone.page.route(LISTS, failWith500);
    await phone.signIn(owner.user.email);
    await phone.sees('Urgent concerns not loaded. There may be some.', '“I passed out”');
    await phone.tap(/^Zhang Wei/);
    await phone.sees('Concerns not loaded. There may be some.', '“I passed out”');
    await phone.tap('Open patient file');
    await phone.sees('Patient file', 'Concerns not loaded. There may be some.');
    await phone.page.unroute(LISTS);
    await phone.tap('Try again');
    await phone.sees('“I passed out”', 'Nobody is on it');
  });

  test('they are read offline with the file, and go with a deleted patient', async () => {
    const { owner, patient } = await clinicWithPatient(server);
    await patient.upload(bp(220, 130));
    const phone = await phones.of(owner);
    const { page } = phone;
    await phone.sees('BP 220/130');
    await hasStored(phone, '"concerns",{"level"');
    await phone.open(`patients/${patient.id}?section=timeline`);
    await hasStored(phone, '"concerns",{"patientId"', '"patients",{"patientId"');

    await cutOff(phone, `patients/${patient.id}`);
    await phone.sees("Can't reach the server", 'BP 220/130');
    await phone.tap(TAKE);
    await phone.sees(/This needs a connection/, 'Nobody is on it');

    await page.unroute(isServerCall);
    await phone.open('consultations');
    await phone.sees('BP 220/130');
    await phone.seesNo("Can't reach the server");
    await owner.delete(`/patients/${patient.id}`, { confirmName: patient.name });
    await phone.seesNo('BP 220/130');
    await eventually(async () => expect(await storedNames(phone)).not.toContain(patient.id));
    for (const path of ['concerns', `patients/${patient.id}/concerns`]) {
      await cutOff(phone, path);
      await phone.sees("Can't reach the server");
      await phone.settle();
      expect(await page.getByText('BP 220/130').count()).toBe(0);
    }
  });

  test('threads, rows and forms as 0.1.0 saved them are still drawn', async () => {
    const { owner, patient, starter } = await clinicWithPatient(server);
    await patient.answer(await starter('inr'), INR_ANSWERS);
    await patient.write('I passed out');
    const phone = await phones.fresh();
    const asReleased = ({ concerns, level, lines, items, ...rest }) =>
      items ? { ...rest, items: items.map(asReleased) } : rest;
    await phone.page.route(
      /\d\/(consultations|worklist|assignments)(\/[\da-f-]{36})?(\?|$)/,
      async route => {
        // The brief rows of 0.1.0 had the alarm words.
        const url = route.request().url().replace('brief=true', 'brief=false');
        await route.fulfill({ json: asReleased(await (await route.fetch({ url })).json()) });
      },
    );
    await phone.page.route(LISTS, failWith500);
    await phone.signIn(owner.user.email);
    await phone.sees('Urgent: passed out');
    await phone.tap(/^Zhang Wei/);
    await phone.sees('Concerns not loaded. There may be some.', 'Urgent: passed out');
    await phone.open('follow-ups');
    await phone.tap(/Latest INR: 4.2/);
    await phone.sees('Mark reviewed', '4.2');
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  });
});
