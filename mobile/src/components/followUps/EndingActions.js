import { useTranslation } from 'react-i18next';
import { useDeletion } from '../../hooks/common/useDeletion';
import { confirm, toast } from '../../services/feedback';
import { Card, ListItem } from '../common';

/** Stopping a template or plan for everyone, and deleting it. `kind` is templates or plans. */
export function EndingActions({ kind, id, title, stopping, retiring, onDeleted }) {
  const { t } = useTranslation();
  const deletion = useDeletion(kind, retiring.attempt, { hint: t(`followUps.${kind}.deleteHint`) });
  const isDeleting = deletion.busyId === id;

  async function stop() {
    const isAgreed = await confirm({
      title: t('followUps.ending.stopQuestion', { title }),
      message: t(`followUps.${kind}.stopHint`),
      confirmLabel: t('followUps.stop.label'),
      isDangerous: true,
    });
    const outcome = isAgreed && (await stopping.run(id));
    if (outcome) toast(t('followUps.ending.stopped', { count: outcome.patientCount }));
  }

  async function retire() {
    if (await deletion.run({ id, name: title })) onDeleted();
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
        icon={isDeleting ? 'timer-sand' : 'trash-can-outline'}
        aria-busy={isDeleting}
        disabled={isDeleting}
        title={t(`followUps.${kind}.delete`)}
        onPress={retire}
      />
    </Card>
  );
}
