import { useNavigation } from '@react-navigation/native';
import * as api from '../../api/consultations';
import { useAction } from '../common/useAction';

/** `open(patientId)` shows a patient's thread, starting it if need be. */
export function useOpenThread() {
  const navigation = useNavigation();
  const { run, isPending } = useAction(api.startThread, {
    onSuccess: ({ id }) => navigation.navigate('Thread', { threadId: id }),
  });
  return { open: run, isPending };
}
