/**
 * The fields of an edit that have no later edit, with the row's new `fieldTimes`.
 * The time is capped at the server's, so that a fast phone clock cannot win for ever.
 */
export function winningChanges(scope, row, { editedAt, ...changes }) {
  const now = scope.now();
  const at = editedAt && editedAt < now ? editedAt : now;
  const winners = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && at >= (row.fieldTimes[field] ?? ''),
  );
  return {
    ...Object.fromEntries(winners),
    fieldTimes: { ...row.fieldTimes, ...Object.fromEntries(winners.map(([field]) => [field, at])) },
  };
}
