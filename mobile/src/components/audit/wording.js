import { t } from 'i18next';

/** A deleted patient is shown as both ends of their id, since imported ids start alike. */
export const nameOfFile = ({ patient, patientId }) =>
  patient?.name ??
  t('audit.deletedPatient', { id: `${patientId.slice(0, 4)}…${patientId.slice(-4)}` });

export function describeAction({ action, part, patientCount }) {
  const isOfPart = part && ['changed', 'exported'].includes(action);
  const whole = patientCount > 1 ? 'files' : 'file';
  return t([`audit.${action}.${part}`, 'audit.summary'], {
    action: t(`audit.actions.${action}`),
    part: t(`audit.parts.${isOfPart ? part : whole}`),
  });
}
