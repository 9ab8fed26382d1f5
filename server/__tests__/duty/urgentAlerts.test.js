import { alertingForThisFile, createWard, passMinutes } from '../support/escalation.js';
import { eventually } from '../support/expectations.js';

const { server, gateway } = alertingForThisFile();

test('only an urgent concern’s alerts say so, on the socket and to the gateway', async () => {
  const ward = await createWard(server);
  await ward.nurse.patch('/me', { pushToken: 'nurse' });
  const phone = await server.listen(ward.nurse);
  const urgencyOf = alerts => alerts.map(({ isUrgent = false }) => isUrgent);
  const alertsAre = urgency =>
    eventually(() => {
      expect(urgencyOf(phone.heard('push'))).toEqual(urgency);
      expect(urgencyOf(gateway.acceptedFor(ward.nurse))).toEqual(urgency);
    });

  await ward.patient.app.post('/companion/readings', { kind: 'bp', systolic: 150, diastolic: 95 });
  await alertsAre([false]);
  await ward.raise();
  await alertsAre([false, true]);
  await passMinutes(server, 10);
  await alertsAre([false, true, true]);
});
