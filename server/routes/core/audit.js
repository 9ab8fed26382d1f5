// The audit rules that a route can declare. A refused request leaves no entry.
//
// A rule names its patients by a finder, whose `find(scope, input)` gives their ids. In a change it
// is asked before the route's work. One that `isAfter` is asked later, with {result, startedAt} too.
import { addAuditEntry } from '../../services/audit/entries.js';
import { openingsOf } from '../../services/audit/openings.js';
import { patientsInBacklog } from '../../services/followUps/backlog.js';

export const NO_ENTRY = {};

/** The service writes the entry, as only it knows whose files it has read or added. */
export const OWN_ENTRY = { isOwn: true };

/** The entry commits with the change. */
export const changes = (part, { find, isAfter }, action = 'changed') => ({
  isChange: true,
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
