// Sending and stopping for many patients is done in slices, between which anything may happen.
import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { PATIENTS_PER_WRITE } from '../../services/common/slices.js';
import { patientsInBacklog, writeAfterBacklog } from '../../services/followUps/backlog.js';
import { stopPlan, stopTemplate } from '../../services/followUps/managing.js';
import { sendFollowUp } from '../../services/followUps/sending.js';
import { insertPatients } from '../../services/patients/editing.js';
import { archive, erase } from '../support/broadcasts.js';
import { codeOf, eventually } from '../support/expectations.js';
import { clinicWithForm } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const PATIENTS = PATIENTS_PER_WRITE * 2 + 1;
const EVERYONE = { type: 'all', ids: [] };

async function largeClinic() {
  const clinic = await clinicWithForm(server);
  const open = () => server.runtime.openScope({ studio: clinic.studio, user: clinic.owner.user });
  const scope = open();
  // Leaves things as a crash would, just after a route's first commit.
  const accept = (service, input) => writeAfterBacklog(scope, () => service(scope, input));
  const details = { sex: 'F', birthDate: '1950-03-05', phone: '13800001234' };
  const inputs = times(PATIENTS, index => ({ ...details, name: `Patient ${index}` }));
  const sending = {
    templateId: clinic.template.id,
    audience: EVERYONE,
    dueDate: clinic.today(),
    recurrenceDays: 7,
    includeRunning: false,
    includeIds: [],
  };
  return {
    ...clinic,
    open,
    patients: await scope.write(() => insertPatients(scope, inputs)),
    accept,
    acceptSending: () => accept(sendFollowUp, sending),
    countForms: match => open().assignments.count(match),
  };
}

test('a restart finishes an interrupted send, and each patient gets one form', async () => {
  const { acceptSending, countForms, worklist } = await largeClinic();
  await acceptSending();
  await server.pause();
  await server.resume();
  await eventually(async () => expect(await countForms({})).toBeGreaterThanOrEqual(PATIENTS));
  await Promise.all([server.runJobs(), server.runJobs()]);

  const { dueSoon, unscheduled } = await worklist();
  expect(new Set(dueSoon.map(({ patient }) => patient.id)).size).toBe(PATIENTS);
  expect([await countForms({}), unscheduled]).toEqual([PATIENTS, []]);
});

test('simultaneous sends and repeats give one form each, and audit those patients', async () => {
  const { owner, send, countForms } = await largeClinic();
  const id = randomUUID();
  const [first, repeat, other] = await Promise.all(
    [{ id }, { id }, {}].map(fields => send(EVERYONE, fields)),
  );

  expect(repeat).toEqual(first);
  expect(first.createdCount + other.createdCount).toBe(PATIENTS);
  expect(await countForms({})).toBe(PATIENTS);
  expect(await owner.getAll('/audit?action=changed')).toMatchObject([{ patientCount: PATIENTS }]);
});

test('a patient who is archived or deleted in mid-send is left with no open form', async () => {
  const { owner, open, patients, acceptSending, countForms, seriesOf, today } = await largeClinic();
  const [archived, deleted] = [patients[0], patients.at(-1)];
  await acceptSending();
  await archive(owner, archived);
  await erase(owner, deleted);
  expect(await patientsInBacklog(open())).not.toContain(deleted.id);
  await server.runJobs();

  expect(await seriesOf(archived)).toEqual([`${today()} cancelled`]);
  expect(await countForms({ state: 'pending' })).toBe(PATIENTS - 2);
});

test('an edit in mid-send changes nobody’s questions', async () => {
  const { owner, template, acceptSending, countForms } = await largeClinic();
  await acceptSending();
  await owner.patch(`/templates/${template.id}`, { title: 'Another check' });
  await server.runJobs();

  expect(await countForms({ templateVersion: template.version })).toBe(PATIENTS);
});

test('a stop in mid-send reaches everyone', async () => {
  const { owner, template, acceptSending, countForms, worklist } = await largeClinic();
  await acceptSending();

  expect(await owner.post(`/templates/${template.id}/stop`)).toEqual({ patientCount: PATIENTS });
  expect(await countForms({ state: 'cancelled' })).toBe(PATIENTS);
  expect((await worklist()).unscheduled).toHaveLength(PATIENTS);
});

test('an interrupted stop also ends a series that moved on, in its author’s name', async () => {
  const { owner, accept, template, patients, send, assignmentsOf, countForms } =
    await largeClinic();
  await send(EVERYONE, { recurrenceDays: 7 });
  const [form] = await assignmentsOf(patients[0]);
  await accept(stopTemplate, template.id);
  await owner.post(`/assignments/${form.id}/submit`, { answers: {} });
  await server.runJobs();

  expect(await countForms({ state: 'pending' })).toBe(0);
  const successor = (await assignmentsOf(patients[0])).at(-1);
  expect((await owner.get(`/assignments/${successor.id}`)).events).toMatchObject([
    { kind: 'stopped', byName: 'Dr Lin' },
  ]);
});

test('nobody can start a plan while it is being stopped', async () => {
  const { owner, accept, today } = await largeClinic();
  const { id: planId } = await owner.post('/plans/starter', { language: 'en' });
  await owner.post('/plans/start', { planId, audience: EVERYONE });
  const [awaited] = (await owner.get('/worklist?list=needsDate')).items;
  await accept(stopPlan, planId);

  const starting = owner.post(`/awaited-dates/${awaited.id}`, { startDate: today() });
  expect(await codeOf(starting)).toBe('not_found');
  await server.runJobs();
  expect((await owner.get('/worklist/counts')).needsDate).toBe(0);
});
