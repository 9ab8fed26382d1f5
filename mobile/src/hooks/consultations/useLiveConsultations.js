import { useLiveEvent } from '../common/useLiveEvent';
import { putConsultation, putThreadMessage } from './threadCache';

export function useLiveConsultations() {
  useLiveEvent('message:new', putThreadMessage);
  useLiveEvent('consultation:event', putThreadMessage);
  useLiveEvent('consultation:update', putConsultation);
}
