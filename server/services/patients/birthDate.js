import { Refusal } from '../../../rules/errors/index.js';
import { STANDING } from '../common/retraction.js';

/** The `date` of the earliest record or reading that still counts, or null. */
export async function getFirstEntry(scope, patientId) {
  await scope.patients.requireAll([patientId]);
  const earliest = async (table, column) =>
    (await table.findOne({ patientId, ...STANDING }, { columns: `MIN(${column}) AS first` })).first;
  const measuredAt = await earliest(scope.readings, 'measuredAt');
  const [date = null] = [
    await earliest(scope.records, 'date'),
    measuredAt && scope.dateOf(measuredAt),
  ]
    .filter(Boolean)
    .sort();
  return { date };
}

export async function refuseBirthAfterEntries(scope, patientId, birthDate) {
  const { date } = await getFirstEntry(scope, patientId);
  if (date && date < birthDate) {
    throw new Refusal('birth_after_entry', { field: 'birthDate', date });
  }
}
