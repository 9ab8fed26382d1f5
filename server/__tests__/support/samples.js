// A valid request for every route, for the tests that walk the whole API.
//
// Each file in ../samples exports
//   makers   name: world => a resource. `world.name()` makes it once, when first asked for.
//   default  'METHOD /documented/{path}': world => {
//     params, query, body, file   a request that succeeds
//     access    who may call; `patient` under /companion and `member` elsewhere, unless given
//     caller    the client that sends it, where `access` does not settle that
//     foreign   otherWorld => changes to the body, each with an id of that other studio
//   }
import once from 'lodash/once.js';
import { importFolder } from '../../config/importFolder.js';
import { createClinic } from './clinic.js';

const subjects = await importFolder(new URL('../samples/', import.meta.url));
const makers = Object.assign({}, ...subjects.map(subject => subject.makers));
const samples = Object.assign({}, ...subjects.map(subject => subject.default));

export const SAMPLED_ROUTES = Object.keys(samples);

export const idsIn = value =>
  JSON.stringify(value ?? null).match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

/** A new studio. `ids` collects the ids of everything that is made in it. */
export async function createWorld(server) {
  const world = { ...(await createClinic(server)), server };
  world.ids = new Set(idsIn(world.studio));
  for (const [name, make] of Object.entries(makers)) {
    world[name] = once(async () => {
      const made = await make(world);
      idsIn(made).forEach(id => world.ids.add(id));
      return made;
    });
  }
  return world;
}

export async function createFullWorld(server) {
  const world = await createWorld(server);
  for (const name of Object.keys(makers)) await world[name]();
  return world;
}

/** The operations of /openapi.json, by the names that samples use. */
export async function documentedRoutes(server) {
  const { paths } = await server.client().get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

async function rightfulCaller(world, access) {
  if (access === 'public') return world.server.client();
  return ['patient', 'memberOrPatient'].includes(access)
    ? (await world.patient()).app
    : world.owner;
}

function formWith(file) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'file');
  return form;
}

/** A route's sample. Its `send(changes)` resolves with {status, body}, whatever the status. */
export async function sampleOf(route, world) {
  const [method, path] = route.split(' ');
  const sample = {
    access: path.startsWith('/companion/') ? 'patient' : 'member',
    ...(await samples[route](world)),
  };
  sample.caller ??= await rightfulCaller(world, sample.access);
  sample.send = async changes => {
    const { caller, params, query, body, file, rawBody } = { ...sample, ...changes };
    const url = new URL(
      path.replace(/{(\w+)}/g, (_, name) => params[name]),
      world.server.url,
    );
    url.search = new URLSearchParams(query);
    const token = caller.getTokens()?.accessToken;
    const response = await fetch(url, {
      method,
      headers: token && { Authorization: `Bearer ${token}` },
      body: rawBody ?? (file ? formWith(file) : JSON.stringify(body)),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  };
  return sample;
}
