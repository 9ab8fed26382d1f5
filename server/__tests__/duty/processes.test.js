// Escalation across the life and death of servers.
import map from 'lodash/map.js';
import times from 'lodash/times.js';
import { createWard, settle, startAlertingServer } from '../support/escalation.js';
import { eventually } from '../support/expectations.js';
import { startGateway, startMailServer } from '../support/receivers.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createThrowAwayStorage } from '../support/testServer.js';

let storage, mail, gateway;
const servers = [];

beforeEach(async () => {
  [storage, mail, gateway] = await Promise.all([
    createThrowAwayStorage(),
    startMailServer(),
    startGateway(),
  ]);
});

afterEach(async () => {
  for (const server of servers.splice(0)) await server.close();
  await Promise.all([storage.remove(), mail.close(), gateway.close()]);
});

async function startInProcess() {
  const server = await startAlertingServer(
    { smtpUrl: mail.url, pushUrl: gateway.url },
    { storage: { settings: storage.settings, remove() {} } },
  );
  servers.push(server);
  return server;
}

test('a POST that was under way at a kill is sent again, and the start warned of no mail', async () => {
  const killed = await startServerProcess(storage.settings, { env: { PUSH_URL: gateway.url } });
  servers.push(killed);
  const ward = await createWard(killed);
  expect(killed.output()).toContain('nobody can be woken by e-mail');
  gateway.treat(ward.nurse, 'hang');
  await ward.raise();
  await eventually(() => expect(gateway.hanging).toHaveLength(1));
  await killed.kill();

  gateway.treat(ward.nurse, 'accept');
  const next = await startInProcess();
  next.passTime({ minutes: 2 });
  await settle(next);
  const [first, ...rest] = gateway.attemptsFor(ward.nurse);
  expect(map(rest, 'accepted')).toEqual([first.body]);
});

// The embedded database admits one server only.
const onSharedDatabase = process.env.TEST_DATABASE_URL ? test : test.skip;

onSharedDatabase('two servers on one database send everything once', async () => {
  const both = [await startInProcess(), await startInProcess()];
  const ward = await createWard(both[0]);
  const patients = await Promise.all(times(12, () => ward.addLinkedPatient()));
  await Promise.all(patients.map(ward.raise));
  await settle(both[0]);
  for (const minutes of [10, 10, 10]) {
    both.forEach(server => server.passTime({ minutes }));
    await Promise.all([...both, ...both].map(settle));
    await eventually(async () => {
      const pending = { where: ['dueAt IS NOT NULL'] };
      expect(
        await both[0].tablesFor({ studio: ward.studio }).outgoingAlerts.count({}, pending),
      ).toBe(0);
    });
  }
  expect(ward.team.map(member => mail.attemptsFor(member).length)).toEqual([12, 24, 12]);
  expect(gateway.attempts).toHaveLength(36);
});
