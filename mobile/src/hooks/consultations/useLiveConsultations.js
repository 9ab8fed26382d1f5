import { SUBJECTS } from 'rules/subjects.js';
import { reloadSubjects } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { putConsultation, putThreadMessage } from './threadCache';

const IN_THREAD_CONTEXT = [SUBJECTS.patients, SUBJECTS.records, SUBJECTS.readings];

export function useLiveConsultations() {
  useLiveEvent('message:new', message => {
    putThreadMessage(message);
    if (message.kind === 'message' && message.senderKind === 'staff') {
      reloadSubjects([SUBJECTS.replyTimes]);
    }
  });
  useLiveEvent('message:update', putThreadMessage);
  useLiveEvent('consultation:event', putThreadMessage);
  useLiveEvent('consultation:update', putConsultation);
  useLiveEvent('data:changed', ({ subjects, patientId }) => {
    if (subjects.some(subject => IN_THREAD_CONTEXT.includes(subject))) {
      reloadSubjects([SUBJECTS.threadContext], patientId);
    }
  });
}
