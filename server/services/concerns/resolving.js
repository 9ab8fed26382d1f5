// How a concern ends: a named member resolves it, or its source is corrected or retracted.
import groupBy from 'lodash/groupBy.js';
import { foldConcerns } from '../../../rules/concerns.js';
import { Refusal } from '../../../rules/errors/index.js';
import { insertRecord } from '../records.js';
import { findConcerns, getConcern } from './reading.js';
import { putBack } from './taking.js';

/** Ends the open ones among `match`. `outcome` is resolved, corrected or retracted. */
export const closeConcerns = (scope, match, outcome, { note, replyId } = {}) =>
  scope.concerns.update(
    { ...match, isOpen: true },
    {
      isOpen: false,
      escalatingSince: null,
      outcome,
      resolvedAt: scope.now(),
      resolvedBy: scope.user.id,
      resolvedByName: scope.user.displayName,
      note,
      replyId,
    },
  );

const fileNote = (scope, concerns, note) =>
  insertRecord(scope, concerns[0].patientId, {
    date: scope.today(),
    type: 'note',
    body: note,
    origin: { kind: 'concern', concerns: foldConcerns(concerns) },
  });

/** The note is filed even if a colleague was quicker, but not again for a repeat of the same request. */
export async function resolveConcerns(scope, concerns, note) {
  const isRepeat = one => one.resolvedByName === scope.user.displayName && one.note === note;
  const noted = note ? concerns.filter(one => !isRepeat(one)) : [];
  for (const own of Object.values(groupBy(noted, 'patientId'))) await fileNote(scope, own, note);
  await closeConcerns(scope, { id: concerns.map(({ id }) => id) }, 'resolved', { note });
}

export async function resolveConcern(scope, id, { note }) {
  // An unknown id resolves nothing, and is refused below.
  await resolveConcerns(scope, await findConcerns(scope, { id }), note);
  return getConcern(scope, id);
}

export async function resolveSelection(scope, { ids, note }) {
  const concerns = await findConcerns(scope, { id: ids });
  if (concerns.length < ids.length) throw new Refusal('not_found', { field: 'ids' });
  const isOnePatient = concerns.every(({ patientId }) => patientId === concerns[0].patientId);
  if (!isOnePatient && concerns.some(({ level }) => level === 'urgent')) {
    throw new Refusal('urgent_one_by_one');
  }
  await resolveConcerns(scope, concerns, note);
  return { resolvedCount: concerns.filter(({ isOpen }) => isOpen).length };
}

/** For a reply or a close that names concerns, which have to be its patient's. */
export async function resolveInThread(scope, { patientId }, ids = [], replyId) {
  if (ids.length === 0) return;
  if ((await scope.concerns.count({ id: ids, patientId })) < ids.length) {
    throw new Refusal('not_found', { field: 'resolves' });
  }
  await closeConcerns(scope, { id: ids }, 'resolved', { replyId });
}

export const reopenResolvedBy = (scope, { id: replyId, patientId }) =>
  putBack(
    scope,
    { patientId, replyId },
    {
      isOpen: true,
      outcome: null,
      resolvedAt: null,
      resolvedBy: null,
      resolvedByName: null,
      replyId: null,
    },
  );
