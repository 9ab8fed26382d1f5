import { useMutation } from '@tanstack/react-query';
import { checkSubject } from 'rules/subjects.js';
import { afterSuccess, reloadSubjects } from '../../api/queryClient';
import { toastError } from '../../services/feedback';

/**
 * A change on the server, after which the subjects in `reloads` reload.
 * `run` shows a failure as a toast; `attempt` rejects, for a form that shows it in place.
 */
export function useAction(mutationFn, { reloads = [], onSuccess, ...options } = {}) {
  reloads.forEach(checkSubject);
  const { mutateAsync, isPending } = useMutation({
    async mutationFn(input) {
      try {
        return await mutationFn(input);
      } catch (error) {
        // Offline, errorMessage then says that this needs a connection.
        throw Object.assign(error, { wasAction: true });
      }
    },
    // React Query would report an exception in `onSuccess` as a failure of the change.
    onSuccess: (answer, input) => afterSuccess(() => onSuccess?.(answer, input)),
    onSettled: () => void reloadSubjects(reloads),
    ...options,
  });
  return { attempt: mutateAsync, run: input => mutateAsync(input).catch(toastError), isPending };
}
