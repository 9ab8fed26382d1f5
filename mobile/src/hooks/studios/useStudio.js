import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/studios';
import { acceptUserFrom, giveUpStudio } from '../../services/session';
import { syncClock } from '../../store/studioClock';
import { useMe } from '../accounts/useAccount';
import { useAction } from '../common/useAction';
import { useQuery } from '../common/useQuery';

async function fetchStudio() {
  const studio = await api.getStudio();
  syncClock(studio);
  return studio;
}

export const useStudio = () => useQuery({ queryKey: [SUBJECTS.studio], queryFn: fetchStudio });

export const useTimeZones = () =>
  useQuery({
    queryKey: [SUBJECTS.studio, { part: 'timeZones' }],
    queryFn: api.listTimeZones,
    meta: { isUnsaved: true },
  });

function useEnterStudio(enter) {
  const me = useMe();
  const asMemberOf = ({ id: studioId, members }) => ({
    ...me,
    studioId,
    role: members.find(({ id }) => id === me.id).role,
  });
  return useAction(input => acceptUserFrom(() => enter(input).then(asMemberOf)));
}

export const useCreateStudio = () => useEnterStudio(api.createStudio);
export const useJoinStudio = () => useEnterStudio(api.joinStudio);
export const useLeaveStudio = () => useAction(() => giveUpStudio(api.leaveStudio));
export const useDeleteStudio = () => useAction(() => giveUpStudio(api.deleteStudio));

const useOwnerAction = action => useAction(action, { reloads: [SUBJECTS.studio] });

export const useUpdateStudio = () => useOwnerAction(api.updateStudio);
export const useHandOver = () => useOwnerAction(api.handOverStudio);
export const useRemoveMember = () => useOwnerAction(api.removeMember);
