// Sends every route at once, and deletes the patient when each has made so many trips to the database.
import { AsyncLocalStorage } from 'node:async_hooks';
import diagnostics from 'node:diagnostics_channel';
import { jest } from '@jest/globals';
import { deletePatient } from '../../services/patients/deletion.js';
import { eventually } from '../support/expectations.js';
import { createFullWorld, createWorld, SAMPLED_ROUTES, sampleOf } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

// Left out: what would sign the callers out, or delete the patient sooner.
const RACING = SAMPLED_ROUTES.filter(
  route => !/ \/(auth|me|studios?)\b|^DELETE \/patients|invite-code/.test(route),
);

/**
 * Holds each request before its read or write number `trip`, deletes the patient, and lets them go.
 * Resolves with their answers, and how many were held.
 */
async function raceDeletion(world, samples, trip) {
  const { id, name } = await world.patient();
  const { driver, writes } = server.runtime.database;
  const current = new AsyncLocalStorage();
  const requests = [];
  const track = ({ response }) => {
    requests.push({ response, trips: 0 });
    current.enterWith(requests.at(-1));
  };
  let release;
  const deleted = new Promise(resolve => (release = resolve));
  const spies = [
    [driver, 'execute'],
    [writes, 'run'],
  ].map(([target, method]) => {
    const original = target[method].bind(target);
    return jest.spyOn(target, method).mockImplementation(async (...args) => {
      const request = current.getStore();
      if (request && (request.trips += 1) >= trip) await deleted;
      // The queue runs other requests' writes too, which must not count as this one's trips.
      return current.run(undefined, original, ...args);
    });
  });
  diagnostics.subscribe('http.server.request.start', track);
  const answers = Promise.all(samples.map(sample => sample.send()));
  const isDone = ({ response }) => response.writableEnded;
  await eventually(() =>
    expect(requests.filter(one => isDone(one) || one.trips >= trip).length).toBe(samples.length),
  );
  diagnostics.unsubscribe('http.server.request.start', track);
  spies.forEach(spy => spy.mockRestore());
  const heldCount = requests.filter(one => !isDone(one)).length;
  await server.write({ studio: world.studio }, scope =>
    deletePatient(scope, id, { confirmName: name }),
  );
  release();
  return { answers: await answers, heldCount };
}

test('a patient’s first message that is overtaken by the deletion is refused', async () => {
  const world = await createWorld(server);
  const sample = await sampleOf('POST /companion/messages', world);
  sample.body = { text: 'My heart is racing.' };
  // The first trip checks the token, and the second is the write.
  const { answers, heldCount } = await raceDeletion(world, [sample], 2);
  expect(heldCount).toBe(1);
  expect(['not_found', 'not_signed_in']).toContain(answers[0].body.code);
  expect(await server.tablesFor({ studio: world.studio }).messages.count({})).toBe(0);
});

test.each([2, 3, 4, 5, 6])('no route fails if it comes before trip %i', async trip => {
  // Writes would use up what the reads are to show, so they have a world of their own.
  const worlds = { reads: await createFullWorld(server), writes: await createWorld(server) };
  for (const [kind, own] of Object.entries(worlds)) {
    const routes = RACING.filter(route => route.startsWith('GET') === (kind === 'reads'));
    const samples = [];
    for (const route of routes) samples.push(await sampleOf(route, own));
    const { answers, heldCount } = await raceDeletion(own, samples, trip);
    expect(heldCount).toBeGreaterThan(0);
    expect(routes.filter((_, index) => answers[index].status >= 500)).toEqual([]);
  }
});
