import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { inSlices } from './slices.js';

export const patientIdsOf = rows => uniq(rows.map(({ patientId }) => patientId));

/**
 * A derivation that redoes its work for each patient whose rows changed, a slice of them at a time.
 * `sources` maps each table to the columns that matter, or to 'any'.
 */
export const perPatient = (sources, refresh) => ({
  sources: mapValues(sources, (columns, table) => ({
    reads: [table === 'patients' ? 'id' : 'patientId'],
    columns: columns === 'any' ? undefined : columns,
  })),
  update(scope, changes) {
    const rows = changes.flatMap(({ before, after }) => [before, after].filter(Boolean));
    const patientIds = uniq(rows.map(row => row.patientId ?? row.id));
    return inSlices(patientIds, slice => refresh(scope, slice));
  },
});

/** A derivation that only tells open screens to reload these subjects. */
export const announcing = (sources, subjects) =>
  perPatient(sources, (scope, patientIds) =>
    scope.changed(subjects, patientIds.length === 1 ? patientIds[0] : undefined),
  );
