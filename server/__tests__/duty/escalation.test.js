import { jest } from '@jest/globals';
import map from 'lodash/map.js';
import { logger } from '../../config/logger.js';
import { RETRY_MINUTES } from '../../services/outbox/sending.js';
import { erase } from '../support/broadcasts.js';
import {
  alertingForThisFile,
  createWard,
  passMinutes,
  PUBLIC_URL,
  settle,
  startAlertingServer,
} from '../support/escalation.js';
import { eventually } from '../support/expectations.js';

const { server, mail, gateway } = alertingForThisFile();
const after = minutes => passMinutes(server, minutes);

const mailCounts = ({ team }) => team.map(member => mail.acceptedFor(member).length);
const stepsOf = async (ward, concern) =>
  (await ward.read(concern)).steps.map(({ kind, state }) => `${kind} ${state}`);
const statesOf = ({ recipients }) =>
  Object.fromEntries(recipients.map(({ displayName, state }) => [displayName, state]));

let logged;
beforeEach(() => {
  logged = jest.spyOn(logger, 'error').mockImplementation(() => {});
});
afterEach(() => logged.mockRestore());

describe('an urgent concern that nobody takes', () => {
  test('alerts at once, mails the member on duty after 10 minutes, and then everyone', async () => {
    const ward = await createWard(server);
    const { owner, nurse, doctor } = ward;
    const switchedOff = { notifications: { readings: false } };
    await owner.patch('/me', { pushToken: 'owner' });
    await nurse.patch('/me', { pushToken: 'nurse', ...switchedOff });
    await doctor.patch('/me', { pushToken: 'doctor', ...switchedOff });
    const [nursePhone, doctorPhone] = await Promise.all([nurse, doctor].map(server.listen));

    const concern = await ward.raise();
    await eventually(() => expect(nursePhone.heard('push')).toHaveLength(1));
    const raised = await ward.read(concern);
    expect(statesOf(raised.steps[0])).toEqual({ 'Dr Lin': 'sent', 'Nurse Wu': 'sent' });
    expect(Date.parse(raised.nextStep.dueAt) - Date.parse(raised.escalatingSince)).toBe(600000);

    await after(9);
    expect(mailCounts(ward)).toEqual([0, 0, 0]);
    expect(doctorPhone.heard('push')).toEqual([]);
    await after(1);
    expect(mailCounts(ward)).toEqual([0, 1, 0]);
    await after(9);
    expect(mailCounts(ward)).toEqual([0, 1, 0]);
    await after(1);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
    await after(120);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);

    expect(await stepsOf(ward, concern)).toEqual(['alert sent', 'duty sent', 'everyone sent']);
    expect((await ward.read(concern)).nextStep).toBeNull();
    const [{ headers, text }] = mail.acceptedFor(nurse);
    expect(text).toBe(`New consultation / 新咨询\n\n${PUBLIC_URL}/app/concerns/${concern.id}`);
    expect(headers).toMatch(/^Subject: .*New.consultation/m);
    expect(headers).not.toMatch(/Zhang|Heart/);
    await eventually(() =>
      expect(map(doctorPhone.heard('push'), 'data')).toEqual([
        { patientId: concern.patientId, concernId: concern.id },
      ]),
    );
  });

  test('follows the owner’s interval, and waits while escalation is off', async () => {
    const ward = await createWard(server);
    await ward.owner.patch('/duty', { escalationMinutes: 3, isEscalationOn: false });
    const concern = await ward.raise();
    await after(4);
    expect(mailCounts(ward)).toEqual([0, 0, 0]);
    expect((await ward.read(concern)).nextStep).toMatchObject({ kind: 'duty', dueAt: null });
    await ward.owner.patch('/duty', { isEscalationOn: true });
    await after(0);
    expect(mailCounts(ward)).toEqual([0, 1, 0]);
    await after(3);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
  });

  test('keeps its steps apart and in order after downtime', async () => {
    const ward = await createWard(server);
    await ward.raise();
    await server.pause();
    server.passTime({ hours: 3 });
    await server.resume();
    await after(0);
    await after(9);
    expect(mailCounts(ward)).toEqual([0, 1, 0]);
    await after(1);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
  });

  test('passes over members who are away or were removed', async () => {
    const ward = await createWard(server);
    const { owner, nurse, doctor } = ward;
    await nurse.post('/duty/away', { until: '2199-01-01', coverId: doctor.user.id });
    const concern = await ward.raise();
    await after(10);
    expect(mailCounts(ward)).toEqual([0, 0, 1]);
    await owner.delete(`/studio/members/${doctor.user.id}`);
    await after(10);
    expect(mailCounts(ward)).toEqual([1, 0, 1]);
    expect(gateway.attemptsFor(nurse)).toEqual([]);
    expect(map((await ward.read(concern)).steps[2].recipients, 'id')).toEqual([owner.user.id]);
  });
});

test('taking or resolving stops it, and giving it back starts it afresh', async () => {
  const ward = await createWard(server);
  const taken = await ward.raise();
  const resolved = await ward.raise(await ward.addLinkedPatient());
  await ward.patient.app.post('/companion/readings', { kind: 'bp', systolic: 150, diastolic: 85 });
  await ward.doctor.post('/concerns/take', { ids: [taken.id] });
  await ward.doctor.post(`/concerns/${resolved.id}/resolve`, {});
  await after(30);
  await ward.doctor.post('/concerns/release', { ids: [taken.id] });
  await after(9);
  expect(mailCounts(ward)).toEqual([0, 0, 0]);
  await after(1);
  expect(mailCounts(ward)).toEqual([0, 1, 0]);
});

describe('a patient’s several concerns', () => {
  test('share each mail, which every one of them shows', async () => {
    const ward = await createWard(server);
    const concerns = [];
    for (let count = 0; count < 6; count += 1) {
      concerns.push(await ward.raise());
      await after(1);
    }
    for (let minute = 0; minute < 30; minute += 2) await after(2);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
    expect(await stepsOf(ward, concerns[5])).toEqual([
      'alert repeat',
      'duty sent',
      'everyone sent',
    ]);
  });

  test.each([
    ['before any mail', 5, 1, [1, 2, 1]],
    ['after the first mail', 5, 6, [1, 2, 1]],
    ['after the last mail', 19, 2, [2, 3, 2]],
  ])('a later one escalates if the first is resolved %s', async (_, gap, wait, counts) => {
    const ward = await createWard(server);
    const first = await ward.raise();
    for (let minute = 0; minute < gap; minute += 1) await after(1);
    const later = await ward.raise();
    await after(wait);
    await ward.doctor.post(`/concerns/${first.id}/resolve`, {});
    for (let step = 0; step < 3; step += 1) await after(10);
    expect(mailCounts(ward)).toEqual(counts);
    expect(mail.acceptedFor(ward.doctor).at(-1).text).toContain(later.id);
  });
});

describe('a mail that is refused', () => {
  test('does not stop the others, and is tried again after a restart', async () => {
    const ward = await createWard(server);
    const concern = await ward.raise();
    mail.treat(ward.owner, 'refuse');
    await after(10);
    await after(10);
    expect(statesOf((await ward.read(concern)).steps[2])).toEqual({
      'Dr Lin': 'retrying',
      'Nurse Wu': 'sent',
      'Dr He': 'sent',
    });

    await server.pause();
    await server.resume();
    mail.treat(ward.owner, 'accept');
    const phone = await server.listen(ward.nurse);
    await after(1);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
    expect((await stepsOf(ward, concern))[2]).toBe('everyone sent');
    await eventually(() =>
      expect(phone.heard('data:changed')).toContainEqual({
        subjects: ['concerns'],
        patientId: concern.patientId,
      }),
    );
  });

  test('is given up after ever longer waits, and the log names nobody', async () => {
    const ward = await createWard(server);
    await ward.owner.patch('/duty', { escalationMinutes: 240 });
    const concern = await ward.raise();
    mail.treat(ward.nurse, 'refuse');
    await after(240);
    for (const [index, minutes] of RETRY_MINUTES.entries()) {
      await after(minutes / 4);
      expect(mail.attemptsFor(ward.nurse)).toHaveLength(index + 1);
      await after(minutes);
    }
    await after(100);
    expect(mail.attemptsFor(ward.nurse)).toHaveLength(RETRY_MINUTES.length + 1);
    expect((await stepsOf(ward, concern))[1]).toBe('duty failed');
    expect(logged).toHaveBeenCalledWith('sending an alert by mail', expect.anything());
    const log = JSON.stringify(logged.mock.calls);
    for (const secret of ['clinic.example', 'Zhang', concern.id, concern.patientId]) {
      expect(log).not.toContain(secret);
    }
  });

  const take = ({ doctor }, { id }) => doctor.post('/concerns/take', { ids: [id] });

  test.each([
    ['the concern is taken', take],
    ['it is resolved', ({ doctor }, { id }) => doctor.post(`/concerns/${id}/resolve`, {})],
    [
      'it is taken and given back',
      async (ward, concern) => {
        await take(ward, concern);
        await ward.doctor.post('/concerns/release', { ids: [concern.id] });
      },
    ],
    [
      'the member goes away',
      ({ nurse, doctor }) =>
        nurse.post('/duty/away', { until: '2199-01-01', coverId: doctor.user.id }),
    ],
    ['they are removed', ({ owner, nurse }) => owner.delete(`/studio/members/${nurse.user.id}`)],
  ])('is dropped once %s', async (_, act) => {
    const ward = await createWard(server);
    const concern = await ward.raise();
    await settle(server);
    [mail, gateway].forEach(receiver => receiver.treat(ward.nurse, 'refuse'));
    await after(10);
    await act(ward, concern);
    await after(5);
    expect(mail.attemptsFor(ward.nurse)).toHaveLength(1);
    expect((await ward.read(concern)).steps[1]).toMatchObject({
      state: 'dropped',
      gatewayState: 'dropped',
    });
  });

  test('goes with the patient’s file', async () => {
    const ward = await createWard(server);
    await ward.raise();
    mail.treat(ward.nurse, 'refuse');
    await after(10);
    await erase(ward.owner, ward.patient);
    const { outgoingAlerts, escalationSteps } = server.tablesFor({ studio: ward.studio });
    expect([await outgoingAlerts.count({}), await escalationSteps.count({})]).toEqual([0, 0]);
  });
});

describe('a mail server that hangs', () => {
  async function hangForOwner() {
    const ward = await createWard(server);
    const concern = await ward.raise();
    await after(10);
    mail.treat(ward.owner, 'hang');
    server.passTime({ minutes: 10 });
    await server.runJobs();
    await eventually(() => expect(mail.attemptsFor(ward.owner)).toHaveLength(1));
    return {
      ward,
      ownersState: async () => statesOf((await ward.read(concern)).steps[2])['Dr Lin'],
    };
  }

  test('holds up no request, job or other mail, and gets no second copy meanwhile', async () => {
    const { ward, ownersState } = await hangForOwner();
    await ward.addPatient({ name: 'Li Na' });
    server.passTime({ minutes: 5 });
    await server.runJobs();
    await eventually(() => expect(mailCounts(ward)).toEqual([0, 2, 1]));
    expect(await ownersState()).toBe('sending');
    expect(mail.attemptsFor(ward.owner)).toHaveLength(1);

    // Nobody answers, so only the sender's own timeout ends this.
    await server.runtime.attempts.whenDone();
    expect(await ownersState()).toBe('retrying');
    mail.treat(ward.owner, 'accept');
    await after(1);
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
  });

  test('is left at shutdown, and tried again after the start', async () => {
    const { ward, ownersState } = await hangForOwner();
    await server.pause();
    expect(logged).toHaveBeenCalledWith(
      'sending an alert by mail',
      expect.objectContaining({ error: 'AbortError' }),
    );
    mail.treat(ward.owner, 'accept');
    await server.resume();
    await after(1);
    expect(await ownersState()).toBe('sent');
    expect(mailCounts(ward)).toEqual([1, 2, 1]);
  });
});

describe('a server with fewer settings', () => {
  async function escalateOn(settings, check) {
    const lesser = await startAlertingServer(settings);
    try {
      const ward = await createWard(lesser);
      const concern = await ward.raise();
      await passMinutes(lesser, 10);
      await check(ward, concern, lesser);
    } finally {
      await lesser.close();
    }
  }

  test('without PUBLIC_URL sends no link, and without PUSH_URL stores nothing for a gateway', () =>
    escalateOn({ smtpUrl: mail.url }, async (ward, _concern, lesser) => {
      await ward.patient.app.post('/companion/messages', { text: 'Thank you.' });
      expect(map(mail.acceptedFor(ward.nurse), 'text')).toEqual(['New consultation / 新咨询']);
      expect(
        await lesser.tablesFor({ studio: ward.studio }).outgoingAlerts.distinct('channel', {}),
      ).toEqual(['mail']);
    }));

  test('without SMTP_URL says that the mail could not be sent', () =>
    escalateOn({}, async (ward, concern) => {
      expect(await stepsOf(ward, concern)).toEqual(['alert no_device', 'duty unconfigured']);
      expect((await ward.read(concern)).nextStep.hasMailServer).toBe(false);
      expect((await ward.owner.get('/duty')).hasMailServer).toBe(false);
    }));
});
