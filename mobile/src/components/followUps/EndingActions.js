import { useTranslation } from 'react-i18next';
import { confirm, toast, toastError } from '../../services/feedback';
import { Card, ListItem } from '../common';

/** Stopping a template or plan for everyone, and deleting it. `kind` is templates or plans. */
export function EndingActions({ kind, id, title, stopping, retiring, onDeleted }) {
  const { t } = useTranslation();

  const confirmAction = (action, confirmLabel) =>
    confirm({
      title: t(`followUps.ending.${action}Question`, { title }),
      message: t(`followUps.${kind}.${action}Hint`),
      confirmLabel,
      isDangerous: true,
    });

  async function stop() {
    const outcome =
      (await confirmAction('stop', t('followUps.stop.label'))) && (await stopping.run(id));
    if (outcome) toast(t('followUps.ending.stopped', { count: outcome.patientCount }));
  }

  async function retire() {
    if (await confirmAction('delete', t('common.delete'))) {
      await retiring.attempt(id).then(() => onDeleted(), toastError);
    }
  }

  return (
    <Card gap="xxs">
      <ListItem
        isDangerous
        icon="stop-circle-outline"
        title={t('followUps.ending.stop')}
        onPress={stop}
      />
      <ListItem
        isDangerous
        icon="trash-can-outline"
        title={t(`followUps.${kind}.delete`)}
        onPress={retire}
      />
    </Card>
  );
}
