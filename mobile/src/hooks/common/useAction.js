import { useMutation } from '@tanstack/react-query';
import { reloadSubjects } from '../../api/queryClient';
import { toastError } from '../../services/feedback';

/**
 * A change on the server, after which the subjects in `reloads` reload.
 * `run` shows a failure as a toast; `attempt` rejects, for a form that shows it in place.
 */
export function useAction(mutationFn, { reloads = [], ...options } = {}) {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: input => mutationFn(input),
    onSettled: () => void reloadSubjects(reloads),
    ...options,
  });
  return { attempt: mutateAsync, run: input => mutateAsync(input).catch(toastError), isPending };
}
