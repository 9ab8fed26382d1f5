// What each subject adds to a studio's navigation. Its screens/<subject>/index.js may give:
//
//   tab             one of Home's tabs
//   screens         {Name: {path, component}} for the stack; the path is its URL in a browser
//   useLiveUpdates  a hook that applies live events to the cache
//   useBadges       a hook that returns {TabName: count}; the counts for one tab add up
//   screenForAlert  a notification's ids => [screen, params]; the first subject to answer wins
import mapValues from 'lodash/mapValues';
import audit from '../screens/audit';
import broadcasts from '../screens/broadcasts';
import concerns from '../screens/concerns';
import consultations from '../screens/consultations';
import duty from '../screens/duty';
import followUps from '../screens/followUps';
import imports from '../screens/imports';
import offline from '../screens/offline';
import patients from '../screens/patients';
import readings from '../screens/readings';
import records from '../screens/records';
import settings from '../screens/settings';
import tags from '../screens/tags';
import teamChat from '../screens/teamChat';
import versions from '../screens/versions';
import { pausedUnlessInFront } from './pausedUnlessInFront';

export const SUBJECT_MODULES = [
  concerns,
  consultations,
  duty,
  followUps,
  broadcasts,
  records,
  readings,
  versions,
  tags,
  imports,
  audit,
  offline,
  patients,
  teamChat,
  settings,
];

export const TABS = SUBJECT_MODULES.map(({ tab }) => tab).filter(Boolean);

export const STUDIO_SCREENS = mapValues(
  Object.assign({}, ...SUBJECT_MODULES.map(({ screens }) => screens)),
  screen => ({ ...screen, component: pausedUnlessInFront(screen.component) }),
);
