// How a route is declared. The same declaration is served, guarded, audited and documented.
//
//   summary       one line for the API reference
//   access        public, account, member (the default), owner, patient or memberOrPatient
//   query, body   zod schemas; `upload` is a file's limit in MB
//   limits        from middlewares/limits
//   before        (scope) => work that goes first, outside the route's transaction
//   transaction   from transactions.js. Unless given, READ_ONLY for `get` and ONE_WRITE otherwise
//   audit         from audit.js. Every route for a studio's members has to give it
//   creates       answers 201 and honours a client's `id`: true, or a function that reads the result back
//   edits         (scope, id) => what the route changes, as callers read it. The body may then carry `seen`
//   handle        (scope, {…path params, query, body, file}) => the result, or nothing for 204
//   ifInvalid     (scope, body) => what to keep, in a write of its own, of a body that gets a 400
//   isLocalised   the result holds sentences, so `handle` also gets the caller's `language`
//   produces      the content type, where the result is not JSON
import { seen } from '../../../rules/schemas/fields.js';
import { NO_ENTRY } from './audit.js';
import { ONE_WRITE, READ_ONLY } from './transactions.js';

const NOT_AUDITED = ['public', 'account', 'patient'];

const declare = (method, transaction) => (path, declared) => {
  const route = { method, path, access: 'member', limits: [], transaction, ...declared };
  const refuse = reason => {
    throw new Error(`${method.toUpperCase()} ${path} ${reason}.`);
  };
  route.audit ??= NOT_AUDITED.includes(route.access) ? NO_ENTRY : refuse('declares no audit rule');
  if ((route.creates || route.edits || route.audit.isChange) && !route.transaction.isOneWrite) {
    refuse('must run in one write, with its checks and audit entry');
  }
  if (route.edits) route.body = route.body.safeExtend({ seen });
  return route;
};

export const get = declare('get', READ_ONLY);
export const post = declare('post', ONE_WRITE);
export const patch = declare('patch', ONE_WRITE);
export const remove = declare('delete', ONE_WRITE);

/** The routes, each with this as its `before`. */
export const eachAfter = (before, routes) => routes.map(route => ({ ...route, before }));
