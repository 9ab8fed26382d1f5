// Taking, giving back and resolving. Each names its concerns, so none is dealt with unseen.
import { t } from 'i18next';
import map from 'lodash/map';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/concerns';
import { patchQuery, queriesOf, queryClient } from '../../api/queryClient';
import { confirm, toast } from '../../services/feedback';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { useCreate } from '../common/useCreate';

const VIEWS = [SUBJECTS.concerns, SUBJECTS.assignments, SUBJECTS.consultations];

/** Shows an accepted change in the lists of open concerns, without waiting for their reload. */
function patchLists(change) {
  for (const [queryKey, data] of queryClient.getQueriesData(queriesOf(SUBJECTS.concerns))) {
    if (Array.isArray(data)) patchQuery(queryKey, change);
  }
}

/** `action` is take, takeOver or release: what the member can do next about these open concerns. */
export function useTaking(concerns) {
  const me = useMe();
  const untaken = concerns.filter(({ takenBy }) => !takenBy);
  const colleagues = concerns.find(({ takenBy }) => takenBy && takenBy !== me.id);
  const action = untaken.length > 0 ? 'take' : colleagues ? 'takeOver' : 'release';
  const { run, isPending } = useAction(
    ({ ids, taker }) => (taker ? api.takeConcerns(ids) : api.releaseConcerns(ids)),
    {
      reloads: VIEWS,
      onSuccess(_, { ids, taker }) {
        const taken = { takenBy: taker?.id ?? null, takenByName: taker?.displayName ?? null };
        patchLists(list => list.map(one => (ids.includes(one.id) ? { ...one, ...taken } : one)));
      },
    },
  );

  async function act() {
    if (action === 'take') return run({ ids: map(untaken, 'id'), taker: me });
    // Giving back asks too, or a double tap on "I'm on it" would undo itself.
    const isAgreed = await confirm({
      title: colleagues
        ? t('concerns.takenBy', { name: colleagues.takenByName })
        : t('concerns.releaseTitle'),
      message: t(`concerns.${action}Hint`),
      confirmLabel: t(`concerns.${action}`),
    });
    if (isAgreed) run({ ids: map(concerns, 'id'), taker: colleagues && me });
  }

  return { action, act, isPending };
}

/** Gives `resolve(note)`, which rejects on failure. */
export function useResolving(ids) {
  const { attempt } = useAction(api.resolveConcerns, {
    reloads: [...VIEWS, SUBJECTS.records],
    onSuccess({ resolvedCount }, { note }) {
      patchLists(list => list.filter(({ id }) => !ids.includes(id)));
      if (resolvedCount > 0) toast(t('concerns.resolved'));
      else toast(t(note ? 'concerns.alreadyResolvedNoted' : 'concerns.alreadyResolved'));
    },
  });
  // A note that was changed after a lost answer is a second note.
  const resolve = useCreate(attempt, tried => tried.createAnew());
  return note => resolve({ ids, note });
}
