import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelBroadcast } from '../../hooks/broadcasts/useBroadcasts';
import { confirm } from '../../services/feedback';
import { Button, Row } from '../common';

export function ScheduledActions({ broadcast: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, isPending } = useCancelBroadcast(id);
  async function cancel() {
    const question = {
      title: t('broadcasts.cancellation.title'),
      message: t('broadcasts.cancellation.hint'),
      confirmLabel: t('broadcasts.cancellation.action'),
      cancelLabel: t('broadcasts.keep'),
      isDangerous: true,
    };
    if (await confirm(question)) run();
  }
  return (
    <Row wraps>
      <Button
        mode="outlined"
        grows
        isDangerous
        label={t('broadcasts.cancellation.action')}
        isBusy={isPending}
        onPress={cancel}
      />
      <Button
        grows
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.push('EditBroadcast', { broadcastId: id })}
      />
    </Row>
  );
}
