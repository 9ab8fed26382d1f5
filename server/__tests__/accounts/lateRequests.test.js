// A request that began before its caller lost access is refused when it is carried out.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually } from '../support/expectations.js';
import { createWorld, sampleOf } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

beforeAll(() => server.stopJobs());

/** Resolves once the server has let in the request that `start` sends. */
async function untilAdmitted(start) {
  const { openScope } = server.runtime;
  const admitted = new Promise(resolve => {
    server.runtime.openScope = caller => {
      if (caller?.sessionId) resolve();
      return openScope(caller);
    };
  });
  start();
  await admitted;
  server.runtime.openScope = openScope;
}

/** Sends the headers alone. The function it gives sends the body, and resolves with the refusal. */
async function begin(caller, route, body) {
  const [method, path] = route.split(' ');
  const isFile = Buffer.isBuffer(body);
  const form = new FormData();
  if (isFile) form.append('file', new Blob([body]), 'file');
  const encoded = new Response(isFile ? form : JSON.stringify(body));
  const request = http.request(server.url + path, {
    method,
    agent: false,
    headers: {
      Authorization: `Bearer ${caller.getTokens().accessToken}`,
      'Content-Type': encoded.headers.get('Content-Type'),
    },
  });
  await untilAdmitted(() => request.flushHeaders());
  return async () => {
    request.end(Buffer.from(await encoded.arrayBuffer()));
    const [response] = await once(request, 'response');
    return { status: response.statusCode, code: (await json(response)).code };
  };
}

const NO_STUDIO = { status: 403, code: 'no_studio' };
const SIGN_IN = { status: 401, code: 'not_signed_in' };

const MEMBER_LOSSES = {
  removal: [({ owner }, member) => owner.delete(`/studio/members/${member.user.id}`), NO_STUDIO],
  leaving: [(_world, member) => member.post('/studio/leave'), NO_STUDIO],
  'sign-out': [(_world, member) => member.post('/auth/sign-out'), SIGN_IN],
};

const PATIENT_LOSSES = {
  deletion: (owner, { id, name }) => owner.delete(`/patients/${id}`, { confirmName: name }),
  'a new code': (owner, { id }) => owner.post(`/patients/${id}/invite-code`),
};

describe('a slow body', () => {
  // One route for each kind of transaction.
  describe.each([
    'POST /patients',
    'POST /assignments',
    'POST /patients/duplicates',
    'POST /broadcasts/review',
    'POST /images',
  ])('of %s', route => {
    test.each(Object.keys(MEMBER_LOSSES))('is refused after %s', async loss => {
      const [lose, refusal] = MEMBER_LOSSES[loss];
      const world = await createWorld(server);
      const [member, { body, file }] = [await world.member(), await sampleOf(route, world)];
      const { patients, assignments, images } = server.tablesFor({ studio: world.studio });
      const counts = () => Promise.all([patients, assignments, images].map(one => one.count({})));
      const before = await counts();

      const finish = await begin(member, route, file ?? body);
      await lose(world, member);

      expect(await finish()).toEqual(refusal);
      expect(await counts()).toEqual(before);
    });
  });

  describe.each(['messages', 'readings', 'images'])('of a patient’s %s', part => {
    test.each(Object.keys(PATIENT_LOSSES))('gets a 401 after %s', async loss => {
      const route = `POST /companion/${part}`;
      const world = await createWorld(server);
      const { caller, body, file } = await sampleOf(route, world);
      const finish = await begin(caller, route, file ?? body);
      await PATIENT_LOSSES[loss](world.owner, await world.patient());
      expect(await finish()).toEqual(SIGN_IN);
    });
  });

  test('of an owner who has handed over is refused only where it takes an owner', async () => {
    const { owner, addMember } = await createClinic(server);
    const heir = await addMember();
    const changeZone = await begin(owner, 'PATCH /studio', { timeZone: 'UTC' });
    const addTag = await begin(owner, 'POST /tags', { name: 'Warfarin' });
    await owner.post('/studio/owner', { userId: heir.user.id });
    expect(await changeZone()).toEqual({ status: 403, code: 'owner_only' });
    expect(await addTag()).toEqual({ status: 201 });
  });

  test('that repeats a create does not read the patient back to a removed member', async () => {
    const world = await createWorld(server);
    const member = await world.member();
    const body = { ...(await sampleOf('POST /patients', world)).body, id: randomUUID() };
    await member.post('/patients', body);
    const finish = await begin(member, 'POST /patients', body);
    await world.owner.delete(`/studio/members/${member.user.id}`);
    expect(await finish()).toEqual(NO_STUDIO);
  });

  test('still changes the profile of a removed member', async () => {
    const { owner, addMember } = await createClinic(server);
    const member = await addMember();
    const finish = await begin(member, 'PATCH /me', { title: 'GP' });
    await owner.delete(`/studio/members/${member.user.id}`);
    expect(await finish()).toEqual({ status: 200 });
  });
});

/** Queues the calls in order behind a write, so that they share a commit. Gives each one's outcome. */
async function inOneCommit(studio, calls) {
  const { writes } = server.runtime.database;
  let release;
  await new Promise(held => {
    server.write({ studio }, () => new Promise(resolve => held((release = resolve))));
  });
  const outcomes = [];
  let queued = 0;
  writes.run = function (studioId, work, sessionId) {
    if (sessionId) queued += 1;
    return Object.getPrototypeOf(this).run.call(this, studioId, work, sessionId);
  };
  try {
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => 'ok',
          error => error.response.data.code,
        ),
      );
      await eventually(() => expect(queued).toBe(outcomes.length));
    }
  } finally {
    delete writes.run;
    release();
  }
  return Promise.all(outcomes);
}

describe('a write that waits its turn', () => {
  test.each(Object.keys(MEMBER_LOSSES))('stands before a %s, and not after it', async loss => {
    const [lose, { code }] = MEMBER_LOSSES[loss];
    const clinic = await createClinic(server);
    const member = await clinic.addMember();
    const outcomes = await inOneCommit(clinic.studio, [
      () => member.post('/tags', { name: 'Before' }),
      () => lose(clinic, member),
      () => member.post('/tags', { name: 'After' }),
    ]);
    expect(outcomes).toEqual(['ok', 'ok', code]);
    expect((await clinic.owner.get('/tags')).items).toMatchObject([{ name: 'Before' }]);
  });

  test.each(Object.keys(PATIENT_LOSSES))('is a 401 for a patient after %s', async loss => {
    const { owner, studio, addLinkedPatient } = await createClinic(server);
    const patient = await addLinkedPatient();
    const outcomes = await inOneCommit(studio, [
      () => PATIENT_LOSSES[loss](owner, patient),
      () => patient.app.post('/companion/messages', { text: 'Hello' }),
    ]);
    expect(outcomes).toEqual(['ok', 'not_signed_in']);
  });

  test('follows a hand-over: the former owner may leave, and the new one may not', async () => {
    const { owner, studio, addMember } = await createClinic(server);
    const heir = await addMember();
    const outcomes = await inOneCommit(studio, [
      () => owner.post('/studio/owner', { userId: heir.user.id }),
      () => owner.delete(`/studio/members/${heir.user.id}`),
      () => heir.post('/studio/leave'),
      () => owner.post('/studio/leave'),
    ]);
    expect(outcomes).toEqual(['ok', 'owner_only', 'owner_cannot_leave', 'ok']);
  });

  test('adds no patient to a studio that has been deleted', async () => {
    const { owner, studio, addPatient } = await createClinic(server);
    expect(await inOneCommit(studio, [() => owner.delete('/studio'), addPatient])).toEqual([
      'ok',
      'no_studio',
    ]);
  });
});

test('a request refused after a sign-out is not repeated as the next user of the device', async () => {
  const { owner, addMember } = await createClinic(server);
  const member = await addMember();
  const tokens = { ...member.getTokens() };
  const device = server.client(tokens);
  await member.post('/auth/sign-out');

  // The owner signs in just as the answer arrives.
  device.http.defaults.transformResponse = body => {
    Object.assign(tokens, owner.getTokens());
    return JSON.parse(body);
  };

  expect(await codeOf(device.post('/tags', { name: 'Not mine' }))).toBe('not_signed_in');
  expect((await owner.get('/tags')).items).toEqual([]);
});
