import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../rules/errors/index.js';
import { countAudience, resolveAudience } from '../audiences.js';
import { forPatient } from './assignments.js';
import { getTemplate } from './templates.js';

/** Patients without the app get the form too, for staff to fill in by telephone. */
export async function previewFollowUp(scope, { audience }) {
  const { reachable, unlinked, archived } = await countAudience(scope, audience);
  return { recipientCount: reachable + unlinked, unlinkedCount: unlinked, excluded: { archived } };
}

export const sendFollowUp = (scope, { templateId, audience, dueDate, recurrenceDays }) =>
  scope.write(async () => {
    const { version, title, questions } = await getTemplate(scope, templateId);
    const { condition, params } = await resolveAudience(scope, audience);
    const today = scope.today();
    if (dueDate < today) throw new Refusal('due_date_past', { field: 'dueDate' });
    const patients = await scope.patients.findAll(
      { status: 'active' },
      { columns: 'id', where: [condition], params },
    );
    if (patients.length === 0) throw new Refusal('empty_audience', { field: 'audience' });
    const assignments = await scope.assignments.createMany(
      patients.map(({ id }) => ({
        patientId: id,
        templateId,
        templateVersion: version,
        seriesId: randomUUID(),
        dueDate,
        opensOn: today,
        recurrenceDays,
      })),
    );
    scope.afterCommit(() => {
      for (const assignment of assignments) {
        scope.emit(
          { patientIds: [assignment.patientId] },
          'assignment:new',
          forPatient({ ...assignment, title, questions }),
        );
      }
    });
    scope.changed(['assignments']);
    return { createdCount: assignments.length };
  });
