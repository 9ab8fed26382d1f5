// Puts what staff do with a patient's file into the audit trail, for every route.
import { recordDeed } from '../../services/audit/entries.js';
import { ownersOf } from '../../services/audit/files.js';
import { openingsOf } from '../../services/audit/openings.js';
import { auditRuleOf } from './auditRules.js';

// A source without a table holds a patient's id that the route itself has to check.
const patientIdsOf = (scope, { table, column, ids }) =>
  table ? ownersOf(scope[table], { id: ids }, { column }) : ids;

/** The route's `handle`, with its entry. A refused request leaves none. */
export function audited(route, tables) {
  const { handle } = route;
  const rule = auditRuleOf(route, tables);
  if (!rule) return handle;
  const { action, sourceOf, files, filesAfter } = rule;

  async function open(scope, input, source) {
    const result = await handle(scope, input);
    await openingsOf(scope).note(scope, source.ids.join(), () => patientIdsOf(scope, source));
    return result;
  }

  async function act(scope, input, source) {
    const startedAt = scope.now();
    const before = !filesAfter && (await (files?.(scope, input) ?? patientIdsOf(scope, source)));
    const result = await handle(scope, input);
    await recordDeed(
      scope,
      rule,
      before || (await filesAfter(scope, input, { result, startedAt })),
    );
    return result;
  }

  return (scope, input) => {
    const source = sourceOf(input);
    if (!scope.user || !(source || files || filesAfter)) return handle(scope, input);
    if (action === 'opened') return open(scope, input, source);
    // An export changes nothing and may take long, so it holds up no write; it is sent only once recorded.
    if (action === 'exported') return act(scope, input, source);
    return scope.write(() => act(scope, input, source));
  };
}
