import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import { Refusal } from '../../../rules/errors/index.js';
import { importFolder } from '../../config/importFolder.js';
import { requireAccess } from '../../middlewares/access.js';
import { checkInput, readJson, readUpload } from '../../middlewares/input.js';
import { refuseUnseenChanges } from '../../services/common/conflicts.js';
import { createUnderKey, replayOr } from '../../services/common/idempotency.js';

const hasParams = ({ path }) => Number(path.includes(':'));

/** Fixed paths come first, so that /patients/counts is not taken for a patient's id. */
export async function loadRoutes() {
  const subjects = await importFolder(new URL('../', import.meta.url));
  return subjects
    .flatMap(({ name, default: routes }) => routes.map(route => ({ ...route, subject: name })))
    .sort((a, b) => hasParams(a) - hasParams(b));
}

async function handleEdit({ handle, edits }, scope, input) {
  const { seen, ...body } = input.body;
  if (seen) refuseUnseenChanges(await edits(scope, input.id), body, seen);
  return handle(scope, { ...input, body });
}

/** A repeated create changes nothing, and so leaves no audit entry. */
function perform(route, { scope, input, path }) {
  const { handle, transaction, audit, creates, edits } = route;
  const work = () => (edits ? handleEdit(route, scope, input) : handle(scope, input));
  const audited = () => (audit.around ? audit.around(scope, input, work) : work());
  if (!creates || !input.body?.id) return transaction.run(scope, audited);
  const key = {
    id: input.body.id,
    request: [path, input.body],
    replay: creates !== true && creates,
  };
  // Most ids are new, so the key is looked up only after a refusal.
  return transaction
    .run(scope, () => createUnderKey(scope, key, audited))
    .catch(error => {
      if (!(error instanceof Refusal)) throw error;
      return replayOr(scope, key, () => Promise.reject(error));
    });
}

const respond = route => async (request, response) => {
  const { scope, input } = request;
  if (route.isLocalised) input.language = request.acceptsLanguages('en', 'zh') || 'en';
  await route.before?.(scope);
  const result = await perform(route, request).catch(async error => {
    if (error.code === 'edit_conflict') {
      await route.audit.ifConflict?.(scope, input, error.details.theirs);
    }
    throw error;
  });
  await route.audit.afterwards?.(scope, input, request.url);
  if (result === undefined) return response.status(204).end();
  if (route.produces) return response.type(route.produces).send(result);
  return response.status(route.status ?? (route.creates ? 201 : 200)).json(result);
};

const keepInvalid =
  ({ ifInvalid }) =>
  async (error, { scope, body }, _response, next) => {
    if (scope && body && error.status === 400) await scope.write(() => ifInvalid(scope, body));
    next(error);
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
      respond(route),
      route.ifInvalid && keepInvalid(route),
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
