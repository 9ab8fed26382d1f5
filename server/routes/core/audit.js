// The audit rules that a route can declare. A refused request leaves no entry.
//
// A rule names its patients by a finder, whose `find(scope, input)` gives their ids. In a change it
// is asked before the route's work. One that `isAfter` is asked later, with {result, startedAt} too.
import isEqual from 'lodash/isEqual.js';
import { addAuditEntry } from '../../services/audit/entries.js';
import { openingsOf } from '../../services/audit/openings.js';
import { patientsInBacklog } from '../../services/followUps/backlog.js';

export const NO_ENTRY = {};

/** The service writes the entry, as only it knows whose files it has read or added. */
export const OWN_ENTRY = { isOwn: true };

/** For an edit that changes nothing, but whose answer shows `result`. */
const showing = find => (scope, input, result) =>
  openingsOf(scope).note(scope, input.id, () => find(scope, input, { result }));

/** The entry commits with the change. */
export const changes = (part, { find, isAfter }, action = 'changed') => ({
  isChange: true,
  ifConflict: isAfter ? showing(find) : undefined,
  async around(scope, input, handle) {
    const startedAt = scope.now();
    const earlier = !isAfter && (await find(scope, input));
    const result = await handle();
    await addAuditEntry(
      scope,
      { action, part },
      earlier || (await find(scope, input, { result, startedAt })),
    );
    return result;
  },
});

const comparable = value => (Array.isArray(value) ? value.toSorted() : value);

/**
 * For an edit that may alter nothing, as when a later one has overtaken it. The route's result is
 * compared in `fields` with what `read(scope, id)` gave before. Each action that
 * `actionFor(field, value)` names for the altered ones gets an entry. If none is altered, the
 * caller has only been shown the result, which is an opening.
 */
export const alters = (part, { find }, { read, fields, actionFor = () => 'changed' }) => ({
  isChange: true,
  ifConflict: showing(find),
  async around(scope, input, handle) {
    const before = await read(scope, input.id);
    const result = await handle();
    const patientIds = await find(scope, input, { result });
    const actions = fields
      .filter(field => !isEqual(comparable(before[field]), comparable(result[field])))
      .map(field => actionFor(field, result[field]));
    for (const action of new Set(actions)) await addAuditEntry(scope, { action, part }, patientIds);
    if (actions.length === 0) scope.afterCommit(() => showing(find)(scope, input, result));
    return result;
  },
});

export const opens = ({ find }) => ({
  afterwards: (scope, input, url) =>
    scope.user && openingsOf(scope).note(scope, url, () => find(scope, input)),
});

/** The download is sent only once its entry is stored. */
export const exportsFrom = (part, { find }) => ({
  isExport: true,
  async afterwards(scope, input) {
    const patientIds = await find(scope, input);
    await scope.write(() => addAuditEntry(scope, { action: 'exported', part }, patientIds));
  },
});

export const foundBy = find => ({ find });

export const foundAfter = find => ({ find, isAfter: true });

export const PATIENT_IN_PATH = foundBy((_scope, { id }) => [id]);

export const PATIENT_IN_QUERY = foundBy((scope, { query: { patientId } }) =>
  patientId ? scope.patients.distinct('id', { id: patientId }) : [],
);

/** Spares the busiest writes a query. */
export const PATIENT_IN_RESULT = foundAfter((_scope, _input, { result }) => [result.patientId]);

export const PATIENTS_IN_BACKLOG = foundAfter(patientsInBacklog);

/** The patients whose rows these are: the path's `:id`, or else the body's `ids`. */
export const ownersOf = (table, column = 'patientId') =>
  foundBy(async (scope, { id, body }) =>
    (await scope[table].distinct(column, { id: id ?? body.ids })).filter(Boolean),
  );

/** For a retraction, or the mending of its reason. */
export const retracts = (part, read) =>
  alters(part, PATIENT_IN_RESULT, {
    read,
    fields: ['retractionReason'],
    actionFor: () => 'retracted',
  });
