// The versions of a `target`, which is a record or a patient's details as
// {id, patientId, content, createdAt, authorId, authorName}.

/** The first version is stored only when a second one comes. Until then the target itself is it. */
const firstVersionOf = ({ content, createdAt, authorId, authorName }) => ({
  number: 1,
  kind: 'created',
  byId: authorId ?? null,
  byName: authorName ?? null,
  at: createdAt,
  changes: {},
  content,
  overtakenByName: null,
});

const COLUMNS = 'number, kind, byId, byName, at, changes, content, overtakenByName';

export async function listVersions(scope, target, page) {
  const stored = await scope.versions.page(
    { match: { targetId: target.id }, columns: COLUMNS, orderBy: ['number'], descending: true },
    page,
  );
  const isUnedited = stored.items.length === 0 && !page.cursor;
  return isUnedited ? { items: [firstVersionOf(target)], nextCursor: null } : stored;
}

/** Oldest first, and without their content. */
export const storedVersionsOf = (scope, { id }) =>
  scope.versions.findAll(
    { targetId: id },
    { columns: 'kind, byId, byName, at, changes', orderBy: ['number'] },
  );

export const byCaller = ({ user }) => ({ byId: user.id, byName: user.displayName });

/** `target` is as it stood before these, and `stored` are its versions so far. */
export function addVersions(scope, target, stored, versions) {
  return scope.versions.createMany(
    [...(stored.length === 0 ? [firstVersionOf(target)] : []), ...versions].map(
      (version, index) => ({
        ...version,
        targetId: target.id,
        patientId: target.patientId,
        number: stored.length + index + 1,
      }),
    ),
  );
}
