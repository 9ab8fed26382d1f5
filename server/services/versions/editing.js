// Applies an edit to a record or patient. The later edit of each field wins, and no text is lost.
import { createHash } from 'node:crypto';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import uniq from 'lodash/uniq.js';
import { createUnderKey, replayOr } from '../common/idempotency.js';
import { lastWriteWins } from '../common/lastWriteWins.js';
import { differsFrom, toChanges, toFields } from './fields.js';
import { addVersions, byCaller, storedVersionsOf } from './history.js';

/** The fields, as a Map from the version that last set them. Those that none has set are under undefined. */
function byLastEdit(stored, fields) {
  const groups = new Map();
  for (const [field, value] of Object.entries(fields)) {
    const version = stored.findLast(
      ({ kind, changes }) => kind === 'edited' && field in toFields(changes),
    );
    groups.set(version, { ...groups.get(version), [field]: value });
  }
  return groups;
}

const overtaken = ({ byId, byName, at }, fields, overtakenByName) => ({
  kind: 'overtaken',
  byId,
  byName,
  at,
  changes: toChanges(fields),
  overtakenByName,
  awaitsWriter: true,
});

/** The edits that arrived first, and that this one replaces though its writer never saw them. */
function unseenEdits(scope, stored, { content }, changed, basedOn) {
  const isUnseen = (value, field) =>
    field in changed && field in basedOn && basedOn[field] !== value;
  return [...byLastEdit(stored, pickBy(content, isUnseen))]
    .filter(([version]) => version)
    .map(([version, fields]) => overtaken(version, fields, scope.user.displayName));
}

async function settle(scope, target, { editedAt, basedOn = {}, ...changes }, save) {
  const fields = pickBy(toFields(changes, target.content), value => value !== undefined);
  const { at, won, lost, fieldTimes } = lastWriteWins(scope, target.fieldTimes, fields, editedAt);
  const [changed, refused] = [won, lost].map(part =>
    pickBy(part, (value, field) => differsFrom(target.content, field, value)),
  );
  const content = await save({ changes: toChanges(changed), fieldTimes, at });
  if (!isEmpty(changed) || !isEmpty(refused)) {
    const stored = await storedVersionsOf(scope, target);
    const own = { ...byCaller(scope), at };
    const versions = [
      ...unseenEdits(scope, stored, target, changed, basedOn),
      ...(isEmpty(changed) ? [] : [{ ...own, kind: 'edited', changes: toChanges(changed) }]),
      ...[...byLastEdit(stored, refused)].map(([winner, part]) =>
        // The later edit left no version if it only confirmed the value.
        overtaken(own, part, winner?.at > at ? winner.byName : null),
      ),
    ];
    await addVersions(
      scope,
      target,
      stored,
      versions.map(version => ({ ...version, content })),
    );
    if (versions.some(({ awaitsWriter }) => awaitsWriter)) scope.changed(['overtakenEdits']);
  }
  return { overtakenFields: uniq(Object.keys(refused).map(field => field.split(':')[0])) };
}

/**
 * `target` is as in history.js, with its `fieldTimes`. `save({changes, fieldTimes, at})` gets what won
 * and is new, stores it, and resolves with the new content; it may also refuse the edit.
 * Resolves with {overtakenFields}. An edit that gives its time happens once.
 */
export function applyEdit(scope, target, edit, save) {
  if (!edit.editedAt) return settle(scope, target, edit, save);
  const { basedOn, ...said } = edit;
  const request = JSON.stringify([scope.callerId, target.id, said]);
  const key = { id: createHash('sha256').update(request).digest('hex').slice(0, 36), request };
  return replayOr(scope, key, () =>
    createUnderKey(scope, key, () => settle(scope, target, edit, save)),
  );
}
