import { patchQuery, reloadWhere } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';

export const putThreadMessage = message =>
  putMessage(['messages', { threadId: message.threadId }], message);

export function putConsultation(consultation) {
  patchQuery(['consultations', { threadId: consultation.id }], known =>
    known.revision > consultation.revision ? known : consultation,
  );
  reloadWhere((subject, params) => subject === 'consultations' && !params.threadId);
}
