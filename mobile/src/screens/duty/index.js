import { AwayScreen } from './AwayScreen';
import { DutyScreen } from './DutyScreen';

export default {
  screens: {
    Duty: { path: 'me/duty', component: DutyScreen },
    Away: { path: 'me/away', component: AwayScreen },
  },
};
