import { t } from 'i18next';
import { DEFAULT_URGENT_LIMITS, VITAL_UNITS } from 'rules/vitals.js';

/** A vital's limits as {name, vital, side}, where `side` is Low or High. */
export const limitsOf = vital =>
  ['Low', 'High']
    .map(side => ({ name: vital + side, vital, side }))
    .filter(({ name }) => name in DEFAULT_URGENT_LIMITS);

export const describeLimit = ({ name, vital, side }, limits) =>
  t(`alarms.limits.${side}`, { value: `${limits[name]} ${VITAL_UNITS[vital]}` });
