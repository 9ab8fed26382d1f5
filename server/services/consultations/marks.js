// "Urgent" and "needs a doctor". They order the inbox and change no state.
import { NOT_URGENT } from '../../../rules/threadState.js';
import { appendToThread, eventEntry, loadThread, presentThread } from './threads.js';

export const markThread = (scope, threadId, marks) =>
  scope.write(async () => {
    const thread = await loadThread(scope, threadId);
    const entries = Object.entries(marks)
      .filter(([mark, isOn]) => thread[mark] !== isOn)
      .map(([mark, isOn]) => eventEntry({ type: `${mark}${isOn ? 'Set' : 'Cleared'}` }));
    if (entries.length === 0) return presentThread(thread);
    const changes = { ...marks, ...(marks.isUrgent === false && NOT_URGENT) };
    return (await appendToThread(scope, thread, entries, { changes })).consultation;
  });
