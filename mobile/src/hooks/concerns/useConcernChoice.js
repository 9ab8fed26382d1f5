import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState } from 'react';
import { usePatientConcerns } from './useConcerns';

/**
 * Which of a patient's concerns a reply or a close is to resolve: none until they are ticked.
 * A group that gains a repeat loses its tick, since the member has not seen all of it.
 */
export function useConcernChoice(patientId) {
  const query = usePatientConcerns(patientId);
  const [tickedIds, setTickedIds] = useState([]);
  const groups = query.data ?? [];
  const ticked = groups.filter(({ ids }) => difference(ids, tickedIds).length === 0);
  return {
    query,
    groups,
    ticked,
    /** For the request: the ids, or undefined if there are none. */
    resolves: ticked.length > 0 ? ticked.flatMap(({ ids }) => ids) : undefined,
    toggle: group =>
      setTickedIds((ticked.includes(group) ? difference : union)(tickedIds, group.ids)),
    setTickedIds,
  };
}
