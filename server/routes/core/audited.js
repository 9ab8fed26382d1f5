// Puts what staff do with a patient's file into the audit trail, for every route.
import { recordDeed } from '../../services/audit/entries.js';
import { ownersOf } from '../../services/audit/files.js';
import { openingsOf } from '../../services/audit/openings.js';
import { auditRuleOf } from './auditRules.js';

// A source without a table holds a patient's id that the route itself has to check.
const patientIdsOf = (scope, { table, column, ids }) =>
  table ? ownersOf(scope[table], { id: ids }, { column }) : ids;

/**
 * Returns a function from a request to the route's work with its entry, ready to be run, if need
 * be inside a write. A refused request leaves no entry.
 */
export function audited(route, tables) {
  const { handle } = route;
  const rule = auditRuleOf(route, tables);
  const { action, sourceOf, files, filesAfter } = rule ?? {};

  async function open(scope, input, source) {
    const result = await handle(scope, input);
    await openingsOf(scope).note(scope, source.ids.join(), () => patientIdsOf(scope, source));
    return result;
  }

  async function act(scope, input, findFiles) {
    const startedAt = scope.now();
    const before = !filesAfter && (await findFiles(scope, input));
    const result = await handle(scope, input);
    await recordDeed(
      scope,
      rule,
      before || (await filesAfter(scope, input, { result, startedAt })),
    );
    return result;
  }

  /** A row never changes its patient, so they are looked up before the write holds up others. */
  async function finderOf(scope, source) {
    const known = await patientIdsOf(scope, source);
    return () => (known.length > 0 ? known : patientIdsOf(scope, source));
  }

  return async (scope, input) => {
    const source = sourceOf?.(input);
    if (!scope.user || !(source || files || filesAfter)) return () => handle(scope, input);
    if (action === 'opened') return () => open(scope, input, source);
    const findFiles = files ?? filesAfter ?? (await finderOf(scope, source));
    // An export changes nothing and may take long, so it holds up no write; it is sent only once recorded.
    if (action === 'exported') return () => act(scope, input, findFiles);
    return () => scope.write(() => act(scope, input, findFiles));
  };
}
