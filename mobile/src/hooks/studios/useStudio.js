import { useQuery } from '@tanstack/react-query';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/studios';
import { acceptUser } from '../../services/session';
import { syncClock } from '../../store/studioClock';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';

async function fetchStudio() {
  const studio = await api.getStudio();
  syncClock(studio);
  return studio;
}

export const useStudio = () => useQuery({ queryKey: [SUBJECTS.studio], queryFn: fetchStudio });

function useEnterStudio(enter) {
  const me = useMe();
  return useAction(enter, {
    onSuccess: studio =>
      acceptUser({
        ...me,
        studioId: studio.id,
        role: studio.members.find(({ id }) => id === me.id).role,
      }),
  });
}

export const useCreateStudio = () => useEnterStudio(api.createStudio);
export const useJoinStudio = () => useEnterStudio(api.joinStudio);

const useOwnerAction = action => useAction(action, { reloads: [SUBJECTS.studio] });

export const useUpdateStudio = () => useOwnerAction(api.updateStudio);
export const useHandOver = () => useOwnerAction(api.handOverStudio);
export const useRemoveMember = () => useOwnerAction(api.removeMember);
