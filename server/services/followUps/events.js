// The log of what members did about an assignment.
import map from 'lodash/map.js';
import { idCounter } from '../common/ids.js';

const ATTEMPTS = ['called', 'reminded'];

export const authorOf = ({ user }) => ({ byId: user.id, byName: user.displayName });

export function logEvents(scope, assignments, kind, fieldsOf = () => ({})) {
  const nextId = idCounter();
  return scope.assignmentEvents.createMany(
    assignments.map(assignment => ({
      id: nextId(),
      kind,
      assignmentId: assignment.id,
      patientId: assignment.patientId,
      seriesId: assignment.seriesId,
      ...(scope.user && authorOf(scope)),
      ...fieldsOf(assignment),
    })),
  );
}

/** Logs a try at reaching the patients of these open forms, and shows it on their worklist rows. */
export async function logAttempts(scope, assignments, kind) {
  await logEvents(scope, assignments, kind);
  const lastAttempt = { kind, byName: scope.user.displayName, at: scope.now() };
  await scope.assignments.update({ id: map(assignments, 'id') }, { headline: { lastAttempt } });
}

/** Newest first. While a form is chased, so are the attempts made for the rest of its series. */
export const eventsOf = (scope, { id, patientId, seriesId, isChased }) =>
  scope.assignmentEvents.findAll(
    { patientId, seriesId },
    {
      columns: 'id, kind, byName, note, detail, createdAt',
      where: ['assignmentId = :id OR kind IN (:kinds)'],
      params: { id, kinds: isChased ? ATTEMPTS : [] },
      orderBy: ['createdAt', 'id'],
      descending: true,
    },
  );
