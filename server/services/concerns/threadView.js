// Shows a patient's open concerns on their thread, where they decide its place in the inbox.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { threadViewOf } from '../../../rules/concerns.js';
import { announcing, perPatient } from '../common/perPatient.js';
import { changeThread, findThreads } from '../consultations/threads.js';
import { openConcernsOf } from './reading.js';

// A thread counts as a source only when it is made.
export const concernsOnThreads = perPatient(
  { concerns: ['isOpen', 'priority', 'detail'], consultations: [] },
  async (scope, patientId) => {
    const open = await openConcernsOf(scope, patientId);
    for (const thread of await findThreads(scope, { patientId })) {
      const view = threadViewOf(open[thread.patientId] ?? []);
      if (!isEqual(view, pick(thread, Object.keys(view)))) await changeThread(scope, thread, view);
    }
  },
);

// The worklist and a form's "needs review" are views of the concerns too.
export const concernEvents = announcing({ concerns: 'any' }, ['concerns', 'assignments']);
