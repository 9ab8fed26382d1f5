import { useAction } from './useAction';
import { useCreate } from './useCreate';

/**
 * What useEditForm's `submitWith` needs: it updates the thing with this `id` or, without one,
 * creates it. `options` are useAction's.
 */
export function useSave(id, { create, update }, options) {
  const updating = useAction(edit => update(edit.id, edit.changes), options);
  const createOnce = useCreate(useAction(create, options).attempt, updating.attempt);
  return (values, changes) => (id ? updating.attempt({ id, changes }) : createOnce(values));
}
