import accounts from './accounts';
import audiences from './audiences';
import broadcasts from './broadcasts';
import chat from './chat';
import common from './common';
import consultations from './consultations';
import followUps from './followUps';
import images from './images';
import notifications from './notifications';
import patients from './patients';
import readings from './readings';
import records from './records';
import settings from './settings';
import tags from './tags';
import teamChat from './teamChat';

export const TEXTS = {
  accounts,
  audiences,
  broadcasts,
  chat,
  common,
  consultations,
  followUps,
  images,
  notifications,
  patients,
  readings,
  records,
  settings,
  tags,
  teamChat,
};
