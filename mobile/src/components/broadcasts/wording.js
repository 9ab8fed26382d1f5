// A broadcast's audience and time, in words.
import i18next, { t } from 'i18next';
import { diagnosisName } from 'rules/diagnosisTerms.js';
import { formatDay, formatDayAndTime, joinDetails, joinNames } from '../../i18n/format';

export function describeAudience({ audience, groupNames, correctsId }) {
  if (correctsId) return t('broadcasts.audience.ofOriginal');
  const { tags, diagnoses, excludedTags } = groupNames;
  const groups = [...tags, ...diagnoses.map(item => diagnosisName(item, i18next.language))];
  const individuals = audience.exclude?.patientIds.length;
  const exceptions = [
    ...excludedTags,
    ...(individuals ? [t('patients.count', { count: individuals })] : []),
  ];
  return joinDetails(
    joinNames(groups) || t(`audiences.types.${audience.type}`),
    exceptions.length > 0 && t('broadcasts.audience.except', { names: joinNames(exceptions) }),
  );
}

/** For a time that is already on the studio's clock, such as 2030-03-05T09:00. */
export const formatLocalTime = local => `${formatDay(local.slice(0, 10))} ${local.slice(11, 16)}`;

export const describeSending = ({ sentAt, localSendAt, senderName }) =>
  joinDetails(sentAt ? formatDayAndTime(sentAt) : formatLocalTime(localSendAt), senderName);

export const explainCancellation = ({ cancelReason, stoppedByName }) =>
  t(`broadcasts.cancelReasons.${cancelReason}`, { name: stoppedByName });
