import { useLiveConcerns, useUrgentBadge } from '../../hooks/concerns/useConcerns';
import { ConcernScreen } from './ConcernScreen';
import { PatientConcernsScreen } from './PatientConcernsScreen';
import { UrgentScreen } from './UrgentScreen';

export default {
  screens: {
    UrgentConcerns: { path: 'concerns', component: UrgentScreen },
    Concern: { path: 'concerns/:concernId', component: ConcernScreen },
    PatientConcerns: { path: 'patients/:patientId/concerns', component: PatientConcernsScreen },
  },
  useLiveUpdates: useLiveConcerns,
  useBadges: () => ({ Consultations: useUrgentBadge() }),
  screenForAlert: ({ concernId }) => concernId && ['Concern', { concernId }],
};
