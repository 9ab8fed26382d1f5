import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import { importFolder } from '../../config/importFolder.js';
import { requireAccess } from '../../middlewares/access.js';
import { checkInput, readJson, readUpload } from '../../middlewares/input.js';
import { createOnce } from '../../services/requests.js';
import { audited } from './audited.js';

const hasParams = ({ path }) => Number(path.includes(':'));

/** Fixed paths come first, so that /patients/counts is not taken for a patient's id. */
export async function loadRoutes() {
  const subjects = await importFolder(new URL('../', import.meta.url));
  return subjects
    .flatMap(({ name, default: routes }) => routes.map(route => ({ ...route, subject: name })))
    .sort((a, b) => hasParams(a) - hasParams(b));
}

async function perform({ prepare, creates }, { scope, input, path }) {
  const create = await prepare(scope, input);
  if (!creates || !input.body?.id) return create();
  return createOnce(scope, {
    id: input.body.id,
    request: [path, input.body],
    create,
    replay: creates !== true && creates,
  });
}

const respond = route => async (request, response) => {
  if (route.isLocalised) request.input.language = request.acceptsLanguages('en', 'zh') || 'en';
  const run = () => perform(route, request);
  const result = await (route.around?.(request.scope, run) ?? run());
  if (result === undefined) return response.status(204).end();
  if (route.produces) return response.type(route.produces).send(result);
  return response.status(route.status ?? (route.creates ? 201 : 200)).json(result);
};

function routerOf(runtime, routes) {
  const router = Router();
  for (const route of routes) {
    const steps = [
      requireAccess(runtime, route.access),
      route.body && readJson,
      route.upload && readUpload(route.upload),
      checkInput(route),
      ...route.limits.map(limit => limit(runtime)),
      respond({ ...route, prepare: audited(route, runtime.database.tables) }),
    ];
    router[route.method](route.path, steps.filter(Boolean));
  }
  return router;
}

const firstSegmentOf = ({ path }) => path.split('/', 2)[1];

/** Express tries routes one by one, so a request meets only those that begin as its path does. */
export function createRouter(runtime, routes) {
  const routers = new Map(
    Object.entries(groupBy(routes, firstSegmentOf)).map(([segment, group]) => [
      segment,
      routerOf(runtime, group),
    ]),
  );
  return (request, response, next) => {
    const router = routers.get(firstSegmentOf(request));
    return router ? router(request, response, next) : next();
  };
}
