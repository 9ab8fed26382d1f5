// "Urgent" and "needs a doctor". They order the inbox and change no state.
import { NOT_URGENT } from '../../../rules/threadState.js';
import { appendToThread, eventEntry, loadThread, presentThread } from './threads.js';

export async function setThreadFlags(scope, threadId, flags) {
  const thread = await loadThread(scope, threadId);
  const entries = Object.entries(flags)
    .filter(([flag, isOn]) => thread[flag] !== isOn)
    .map(([flag, isOn]) => eventEntry({ type: `${flag}${isOn ? 'Set' : 'Cleared'}` }));
  if (entries.length === 0) return presentThread(thread);
  const changes = { ...flags, ...(flags.isUrgent === false && NOT_URGENT) };
  return (await appendToThread(scope, thread, entries, { changes })).consultation;
}
