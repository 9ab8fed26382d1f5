// A member's own edits that lost to a later one. Each is shown to them until they dismiss it.
import pick from 'lodash/pick.js';
import { Refusal } from '../../../rules/errors/index.js';

export const listOvertakenEdits = (scope, page) =>
  scope.versions.page(
    {
      match: { byId: scope.user.id, awaitsWriter: true },
      columns: `id, patientId, targetId, at, changes, content, overtakenByName,
        (SELECT name FROM patients WHERE patients.id = versions.patientId) AS patientName`,
      orderBy: ['at', 'id'],
      descending: true,
      present: ({ content, ...edit }) => ({
        ...edit,
        // A list must not carry the rest of the file, since reading it leaves no audit entry.
        standing: pick(content, Object.keys(edit.changes)),
      }),
    },
    page,
  );

export async function dismissOvertakenEdit(scope, id) {
  const version = await scope.versions.get(id);
  if (version.byId !== scope.user.id) throw new Refusal('not_found');
  await scope.versions.save(version, { awaitsWriter: false });
  scope.changed(['overtakenEdits']);
}
