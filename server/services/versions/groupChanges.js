// Renaming, merging or deleting a tag or diagnosis, in its patients' histories. A version for each
// of thousands would hold up the studio's writes, so the change is stored once, with its members.
// A patient's versions of it are worked out when read, and stored with their next edit.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { GROUPS, memberIdsOf } from '../patients/groups.js';
import { nameOfGroup, presentGroupNames } from './groupNames.js';

/**
 * To be called while the links still stand. `after` is the row once renamed, or the one that it is
 * merged into; without it the group is deleted.
 */
export async function recordGroupChange(scope, type, before, after) {
  const [oldName, newName] = [before, after].map(row => row && nameOfGroup(type, row));
  const isRenaming = after?.id === before.id;
  if (isRenaming && isEqual(oldName, newName)) return;
  const membersOf = id => memberIdsOf(scope, { type, id });
  const members = await membersOf(before.id);
  if (members.length === 0) return;

  const intoId = isRenaming ? undefined : after?.id;
  const inOther = new Set(intoId && (await membersOf(intoId)));
  const { number } = await scope.groupChanges.create({
    number: (await scope.groupChanges.count({})) + 1,
    kind: isRenaming ? 'renamed' : intoId ? 'merged' : 'deleted',
    type,
    groupId: before.id,
    intoId,
    oldName,
    newName,
    byId: scope.user.id,
    byName: scope.user.displayName,
    at: scope.now(),
  });
  await scope.groupChangeMembers.createMany(
    members.toSorted().map(patientId => ({ patientId, number, hadBoth: inOther.has(patientId) })),
  );
  scope.changed(['patients']);
}

function undo({ content, groupNames }, { type, groupId, intoId, hadBoth, oldName }) {
  const { field } = GROUPS[type];
  const gained = intoId && !hadBoth ? [intoId] : [];
  return {
    content: { ...content, [field]: union(without(content[field], ...gained), [groupId]) },
    groupNames: { ...omit(groupNames, gained), [groupId]: oldName },
  };
}

/**
 * The `versions`, oldest first, of the changes that the target has met since its last stored one,
 * and its {content, groupNames} `before` them. A record's id is no patient's, so it has none.
 */
export async function unstoredGroupVersions(scope, { id, content }) {
  const changes = await scope.groupChangeMembers.findAll(
    { patientId: id },
    {
      columns: 'group_changes.*, hadBoth',
      join: `CROSS JOIN group_changes ON group_changes.studioId = group_change_members.studioId
        AND group_changes.number = group_change_members.number`,
      orderBy: ['group_change_members.number'],
      descending: true,
    },
  );
  let state = { content, groupNames: await presentGroupNames(scope, [content]) };
  const versions = [];
  for (const row of changes) {
    const { kind, byId, byName, at, type } = row;
    const names = { oldName: JSON.parse(row.oldName), newName: JSON.parse(row.newName) };
    versions.unshift({ kind, byId, byName, at, changes: { type, ...names }, ...state });
    state = undo(state, { ...row, ...names });
  }
  return { before: state, versions };
}

export const forgetGroupChanges = (scope, { id }) =>
  scope.groupChangeMembers.destroy({ patientId: id });
