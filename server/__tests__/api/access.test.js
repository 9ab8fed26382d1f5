// Walks every documented route as each kind of caller who has no business there.
import once from 'lodash/once.js';
import { createClinic, signIn } from '../support/clinic.js';
import {
  createFullWorld,
  createWorld,
  documentedRoutes,
  idsIn,
  SAMPLED_ROUTES,
  sampleOf,
} from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const documented = once(() => documentedRoutes(server));
// Only read, so that lists have something to give away.
const fullWorld = once(() => createFullWorld(server));
const otherStudio = once(() => createFullWorld(server));
const withoutStudio = once(() => signIn(server));

const STRANGERS = {
  noToken: () => server.client(),
  noStudio: withoutStudio,
  member: world => world.member(),
  // A new one each time, as some routes sign their caller out.
  otherOwner: async () => (await createClinic(server)).owner,
  ownPatient: async world => (await world.patient()).app,
  neighbour: async world => (await world.addLinkedPatient()).app,
  otherPatient: async () => (await (await otherStudio()).patient()).app,
};

// Let in by the guard, and then shown nothing of this studio or patient.
const KEPT_APART = 'kept apart';
const SIGN_IN = { status: 401, code: 'not_signed_in' };
const NO_STUDIO = { status: 403, code: 'no_studio' };
const OTHER_PATIENTS = { neighbour: KEPT_APART, otherPatient: KEPT_APART };
const STAFF_ONLY = { noToken: SIGN_IN, ownPatient: SIGN_IN, otherOwner: KEPT_APART };
const EXPECTED = {
  public: {},
  account: STAFF_ONLY,
  member: { ...STAFF_ONLY, noStudio: NO_STUDIO },
  owner: { ...STAFF_ONLY, noStudio: NO_STUDIO, member: { status: 403, code: 'owner_only' } },
  patient: {
    noToken: SIGN_IN,
    noStudio: SIGN_IN,
    member: SIGN_IN,
    otherOwner: SIGN_IN,
    ...OTHER_PATIENTS,
  },
  memberOrPatient: {
    noToken: SIGN_IN,
    noStudio: NO_STUDIO,
    otherOwner: KEPT_APART,
    ...OTHER_PATIENTS,
  },
};

test('every documented route has a sample', async () => {
  expect([...SAMPLED_ROUTES].sort()).toEqual(Object.keys(await documented()).sort());
});

test.each(SAMPLED_ROUTES)('%s serves only its rightful caller', async route => {
  const world = await (route.startsWith('GET') ? fullWorld() : createWorld(server));
  const sample = await sampleOf(route, world);
  expect((await documented())[route]['x-access']).toBe(sample.access);
  const namesOurs = idsIn([sample.params, sample.body]).length > 0;

  for (const [stranger, expected] of Object.entries(EXPECTED[sample.access])) {
    const { status, body } = await sample.send({ caller: await STRANGERS[stranger](world) });
    const outcome = { stranger, status, code: body.code };
    if (expected !== KEPT_APART) expect(outcome).toEqual({ stranger, ...expected });
    else if (namesOurs) expect(outcome).toEqual({ stranger, status: 404, code: 'not_found' });
    else expect([200, 201, 204, 409]).toContain(status);
    const isTheirsToo = id => stranger === 'neighbour' && id === world.studio.id;
    const leaked = idsIn(body).filter(id => world.ids.has(id) && !isTheirsToo(id));
    expect({ stranger, leaked }).toEqual({ stranger, leaked: [] });
  }

  for (const change of (await sample.foreign?.(await otherStudio())) ?? []) {
    const { status } = await sample.send({ body: { ...sample.body, ...change } });
    expect({ change, status }).toEqual({ change, status: 404 });
  }

  // Shows that the request was valid, and that no stranger used it up.
  const { status, body } = await sample.send();
  expect({ succeeded: status < 300, body }).toMatchObject({ succeeded: true });
});
