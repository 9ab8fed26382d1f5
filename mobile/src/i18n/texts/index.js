import accounts from './accounts';
import alarms from './alarms';
import audiences from './audiences';
import audit from './audit';
import broadcasts from './broadcasts';
import chat from './chat';
import common from './common';
import concerns from './concerns';
import consultations from './consultations';
import device from './device';
import dependents from './dependents';
import duty from './duty';
import followUps from './followUps';
import images from './images';
import imports from './imports';
import inbox from './inbox';
import lock from './lock';
import notifications from './notifications';
import offline from './offline';
import patients from './patients';
import quickReplies from './quickReplies';
import readings from './readings';
import records from './records';
import settings from './settings';
import tags from './tags';
import teamChat from './teamChat';
import versions from './versions';

export const TEXTS = {
  accounts,
  audiences,
  broadcasts,
  chat,
  common,
  concerns,
  consultations,
  alarms,
  device,
  dependents,
  duty,
  inbox,
  quickReplies,
  followUps,
  images,
  imports,
  audit,
  offline,
  lock,
  notifications,
  patients,
  readings,
  records,
  settings,
  tags,
  teamChat,
  versions,
};
