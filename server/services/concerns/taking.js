// Who is dealing with a concern. An urgent one escalates for as long as nobody is.
import { CONCERN_LEVELS, priorityOf } from '../../../rules/concerns.js';
import { escalatingFromNow } from './raising.js';

const UNTAKEN = { takenBy: null, takenByName: null, takenAt: null };

/** `match` is as for a table. A colleague's concern is taken over. */
export const takeConcerns = (scope, match) =>
  scope.concerns.update(
    { ...match, isOpen: true },
    {
      takenBy: scope.user.id,
      takenByName: scope.user.displayName,
      takenAt: scope.now(),
      escalatingSince: null,
    },
  );

/** Makes concerns nobody's, and starts the urgent ones escalating. `changes` are saved with that. */
export async function putBack(scope, match, changes, query) {
  for (const level of CONCERN_LEVELS) {
    await scope.concerns.update(
      { ...match, priority: priorityOf(level) },
      { ...changes, ...UNTAKEN, ...escalatingFromNow(scope, level) },
      query,
    );
  }
}

/** Those that nobody had taken go on escalating as they were. */
export const releaseConcerns = (scope, match) =>
  putBack(scope, { ...match, isOpen: true }, {}, { where: ['takenBy IS NOT NULL'] });

export async function takeSelection(scope, { ids }) {
  await scope.concerns.requireAll(ids, 'ids');
  await takeConcerns(scope, { id: ids });
}

export async function releaseSelection(scope, { ids }) {
  await scope.concerns.requireAll(ids, 'ids');
  await releaseConcerns(scope, { id: ids, takenBy: scope.user.id });
}
