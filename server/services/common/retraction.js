import { Refusal } from '../../../rules/errors/index.js';
import { isFiledByForm } from '../../../rules/schemas/retraction.js';

/** For a `match`: the records or readings that still count. */
export const STANDING = { retractedAt: null };

/** Marks a row of `table`, records or readings, as wrong. Only who did so can mend the reason. */
export function markRetracted(scope, table, row, reason) {
  if (row.retractionReason === reason) return row;
  if (row.retractedAt && row.retractedById !== scope.user.id) {
    throw new Refusal('already_retracted', { name: row.retractedByName });
  }
  scope.changed([table], row.patientId);
  return scope[table].save(row, {
    retractedAt: row.retractedAt ?? scope.now(),
    retractedById: scope.user.id,
    retractedByName: scope.user.displayName,
    retractionReason: reason,
  });
}

/** Retracted alone, it would leave its answers in the follow-up's trends, reports and exports. */
export function refuseIfFiledByForm(row) {
  if (isFiledByForm(row)) throw new Refusal('filed_by_form');
}
