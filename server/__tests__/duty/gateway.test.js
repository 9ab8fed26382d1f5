import { jest } from '@jest/globals';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { logger } from '../../config/logger.js';
import { RETRY_MINUTES } from '../../services/outbox/sending.js';
import { alertingForThisFile, createWard, passMinutes, settle } from '../support/escalation.js';
import { eventually } from '../support/expectations.js';

const { server, mail, gateway } = alertingForThisFile();
const after = minutes => passMinutes(server, minutes);

beforeAll(() => jest.spyOn(logger, 'error').mockImplementation(() => {}));

/** Sends a routine message, and waits until the gateway has been tried. */
async function write(ward) {
  const message = await ward.patient.app.post('/companion/messages', { text: 'A question.' });
  await eventually(() => expect(gateway.attemptsFor(ward.nurse)).toHaveLength(1));
  return message;
}

test('an alert is posted beside the socket, with ids only, for those who want it', async () => {
  const ward = await createWard(server);
  const { owner, nurse, doctor } = ward;
  await nurse.patch('/me', { pushToken: 'token-1' });
  await doctor.patch('/me', { notifications: { consultations: false } });
  const phone = await server.listen(nurse);
  const { threadId } = await write(ward);

  const [{ body, headers, path }] = gateway.attemptsFor(nurse);
  expect({ ...body, recipients: sortBy(body.recipients, 'pushTokens.length') }).toEqual({
    id: expect.any(String),
    text: { en: 'New consultation', zh: '新咨询' },
    data: { consultationId: threadId },
    recipients: [
      { userId: owner.user.id, pushTokens: [] },
      { userId: nurse.user.id, pushTokens: ['token-1'] },
    ],
  });
  expect(path).toBe('/alerts');
  expect(headers).toMatchObject({
    'content-type': 'application/json',
    authorization: `Basic ${btoa('clinic:s@cret')}`,
  });
  await eventually(() => expect(phone.heard('push')).toHaveLength(1));
  await settle(server);
  expect(await server.tablesFor({ studio: ward.studio }).outgoingAlerts.count({})).toBe(0);
});

test('a member who is away gets only what is addressed to them', async () => {
  const ward = await createWard(server);
  const { owner, doctor } = ward;
  await doctor.post('/duty/away', { until: '2199-01-01', coverId: owner.user.id });
  await write(ward);
  const { id } = await owner.post('/conversations', { memberIds: [doctor.user.id] });
  await owner.post(`/conversations/${id}/messages`, { text: 'Enjoy it.' });
  await eventually(() =>
    expect(map(gateway.acceptedFor(doctor), 'data')).toEqual([{ conversationId: id }]),
  );
});

test('each step of an escalation is posted once, under an id of its own', async () => {
  const ward = await createWard(server);
  const concern = await ward.raise();
  for (const minutes of [0, 10, 10, 10]) await after(minutes);
  const bodies = gateway.acceptedFor(ward.nurse);
  expect(map(bodies, 'recipients.length')).toEqual([3, 1, 3]);
  expect(uniq(map(bodies, 'id'))).toHaveLength(3);
  expect(bodies[1].data).toEqual({ patientId: concern.patientId, concernId: concern.id });
  expect(map((await ward.read(concern)).steps, 'gatewayState')).toEqual(['sent', 'sent', 'sent']);
});

test.each(['refuse', 'redirect'])(
  'if the gateway should %s, the same POST comes again after a restart',
  async treatment => {
    const ward = await createWard(server);
    gateway.treat(ward.nurse, treatment);
    await write(ward);
    await server.pause();
    gateway.treat(ward.nurse, 'accept');
    await server.resume();
    await after(1);
    await after(60);
    const [first, ...rest] = gateway.attemptsFor(ward.nurse);
    expect(rest).toMatchObject([{ path: '/alerts', accepted: first.body }]);
  },
);

test('retries end, and leave nothing stored', async () => {
  const ward = await createWard(server);
  gateway.treat(ward.nurse, 'refuse');
  await write(ward);
  for (const minutes of [0, ...RETRY_MINUTES, 60]) await after(minutes);
  expect(gateway.attemptsFor(ward.nurse)).toHaveLength(RETRY_MINUTES.length + 1);
  expect(await server.tablesFor({ studio: ward.studio }).outgoingAlerts.count({})).toBe(0);
});

test('a gateway that hangs holds up no request or mail, and then gets every alert', async () => {
  const ward = await createWard(server);
  gateway.treat(ward.nurse, 'hang');
  for (let count = 0; count < 20; count += 1) {
    await ward.patient.app.post('/companion/messages', { text: 'A question.' });
  }
  await ward.raise();
  server.passTime({ minutes: 10 });
  await server.runJobs();
  await eventually(() => expect(mail.acceptedFor(ward.nurse)).toHaveLength(1));
  expect(gateway.acceptedFor(ward.nurse)).toEqual([]);

  // Nobody answers, so only the sender's own timeout ends these.
  gateway.treat(ward.nurse, 'accept');
  await server.runtime.attempts.whenDone();
  await settle(server);
  await after(1);
  await eventually(() => expect(gateway.acceptedFor(ward.nurse)).toHaveLength(22));
  expect(uniq(map(gateway.acceptedFor(ward.nurse), 'id'))).toHaveLength(22);
});
