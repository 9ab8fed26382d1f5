// The versions of a `target`, which is a record or a patient's details as
// {id, patientId, content, createdAt, authorId, authorName}.
import { forgetGroupChanges, unstoredGroupVersions } from './groupChanges.js';
import { presentGroupNames } from './groupNames.js';

const firstVersionOf = ({ createdAt, authorId, authorName }) => ({
  kind: 'created',
  byId: authorId ?? null,
  byName: authorName ?? null,
  at: createdAt,
  changes: {},
});

/** The first version and those of groups' changes are stored only when an edit follows them. */
async function unstoredVersionsOf(scope, target, storedCount) {
  const { before, versions } = await unstoredGroupVersions(scope, target);
  return storedCount === 0 ? [{ ...firstVersionOf(target), ...before }, ...versions] : versions;
}

const numbered = (versions, storedCount) =>
  versions.map((version, index) => ({
    number: storedCount + index + 1,
    overtakenByName: null,
    ...version,
  }));

const COLUMNS = 'number, kind, byId, byName, at, changes, content, groupNames, overtakenByName';

export async function listVersions(scope, target, page) {
  const match = { targetId: target.id };
  const storedCount = await scope.versions.count(match);
  const unstored = await unstoredVersionsOf(scope, target, storedCount);
  return scope.versions.page(
    {
      match,
      columns: COLUMNS,
      // An edit may have stored the others meanwhile.
      where: ['number <= :storedCount'],
      params: { storedCount },
      leading: numbered(unstored, storedCount).reverse(),
      orderBy: ['number'],
      descending: true,
    },
    page,
  );
}

/** Oldest first, and without their content. */
export const storedVersionsOf = (scope, { id }) =>
  scope.versions.findAll(
    { targetId: id },
    { columns: 'kind, byId, byName, at, changes', orderBy: ['number'] },
  );

export const byCaller = ({ user }) => ({ byId: user.id, byName: user.displayName });

/** `target` is as it stood before these, and `stored` are its versions so far. */
export async function addVersions(scope, target, stored, versions) {
  const earlier = await unstoredVersionsOf(scope, target, stored.length);
  const groupNames = await presentGroupNames(
    scope,
    versions.flatMap(({ content, changes }) => [content, changes]),
  );
  const added = [...earlier, ...versions.map(version => ({ ...version, groupNames }))];
  await scope.versions.createMany(
    numbered(added, stored.length).map(version => ({
      ...version,
      targetId: target.id,
      patientId: target.patientId,
    })),
  );
  await forgetGroupChanges(scope, target);
}
