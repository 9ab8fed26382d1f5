// How a route is declared. The same declaration is served, guarded, audited (auditRules.js) and
// documented.
//
//   summary  one line for the API reference
//   access   public, account, member (the default), owner, patient or memberOrPatient
//   query, body   zod schemas; `upload` is a file's limit in MB
//   limits   from middlewares/limits
//   creates  answers 201 and honours a client's `id`: true, or a function that reads the result back
//   handle   (scope, {…path params, query, body, file}) => the result, or nothing for 204
//   around   (scope, run) => the result of `run`, for work before or after the route's own write
//   isLocalised   the result holds sentences, so `handle` also gets the caller's `language`
//   produces the content type, where the result is not JSON

const declare = method => (path, route) => ({
  method,
  path,
  access: 'member',
  limits: [],
  ...route,
});

export const get = declare('get');
export const post = declare('post');
export const patch = declare('patch');
export const remove = declare('delete');
