import { DateTime } from 'luxon';
import { Refusal } from '../../../rules/errors/index.js';
import { STANDING } from '../common/retraction.js';

/** Refuses a birth date that is after a record or reading which still counts. */
export async function refuseBirthAfterEntries(scope, patientId, birthDate) {
  const earliest = async (table, column) =>
    (await table.findOne({ patientId, ...STANDING }, { columns: `MIN(${column}) AS first` })).first;
  const measuredAt = await earliest(scope.readings, 'measuredAt');
  const [date] = [
    await earliest(scope.records, 'date'),
    measuredAt && DateTime.fromISO(measuredAt, { zone: scope.studio.timeZone }).toISODate(),
  ]
    .filter(Boolean)
    .sort();
  if (date < birthDate) throw new Refusal('birth_after_entry', { field: 'birthDate', date });
}
