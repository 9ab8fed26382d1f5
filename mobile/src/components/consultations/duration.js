import { t } from 'i18next';

/** Whole minutes as "12 min", "3 h 5 min" or "2 d 4 h". */
export function formatDuration(total) {
  const parts = {
    days: Math.floor(total / 1440),
    hours: Math.floor(total / 60) % 24,
    minutes: total % 60,
  };
  if (total < 1) return t('consultations.duration.underMinute');
  return (parts.days > 0 ? ['days', 'hours'] : ['hours', 'minutes'])
    .filter(unit => parts[unit] > 0)
    .map(unit => t(`consultations.duration.${unit}`, { amount: parts[unit] }))
    .join(t('consultations.duration.between'));
}
