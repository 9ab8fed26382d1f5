import mapValues from 'lodash/mapValues';
import { useRef } from 'react';
import { useAction } from './useAction';
import { useCreate } from './useCreate';

/**
 * What useEditForm's `submitWith` needs: it updates the thing with this `id` or, without one,
 * creates it. `options` are useAction's.
 */
export function useSave(id, { create, update }, options) {
  const storedId = useRef(null);
  const updating = useAction(edit => update(edit.id, edit.patch), options);
  const createOnce = useCreate(useAction(create, options).attempt, tried => {
    storedId.current = tried.id;
    const seen = mapValues(tried.changes, (_value, field) => tried.firstTry[field] ?? null);
    return updating.attempt({ id: tried.id, patch: { ...tried.changes, seen } });
  });
  // A conflict shows the form what its earlier try has become, and from then on it edits that.
  return (values, patch) =>
    patch.seen ? updating.attempt({ id: id ?? storedId.current, patch }) : createOnce(values);
}
