import { useMutation } from '@tanstack/react-query';
import { reloadSubjects } from '../../api/queryClient';
import { toastError } from '../../services/feedback';

/**
 * A change on the server, after which the subjects in `reloads` reload.
 * `run` shows a failure as a toast; `attempt` rejects, for a form that shows it in place.
 */
export function useAction(mutationFn, { reloads = [], ...options } = {}) {
  const { mutateAsync, isPending } = useMutation({
    async mutationFn(input) {
      try {
        return await mutationFn(input);
      } catch (error) {
        // So that without the server it says that this needs a connection.
        throw Object.assign(error, { wasAction: true });
      }
    },
    onSettled: () => void reloadSubjects(reloads),
    ...options,
  });
  return { attempt: mutateAsync, run: input => mutateAsync(input).catch(toastError), isPending };
}
