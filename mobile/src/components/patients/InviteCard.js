// The code that links the patient's own app, or the fact that it is linked.
import { useTranslation } from 'react-i18next';
import { useRenewInviteCode } from '../../hooks/patients/usePatientActions';
import { useStudio } from '../../hooks/studios/useStudio';
import { confirm } from '../../services/feedback';
import { Button, Card, InviteCode, Text } from '../common';

export function InviteCard({ patient: { id, name, inviteCode: code, linkedPatientUserId } }) {
  const { t } = useTranslation();
  const studio = useStudio().data?.name;
  const { run, isPending } = useRenewInviteCode(id);
  const isLinked = Boolean(linkedPatientUserId);

  async function renew() {
    const question = {
      title: t('patients.renewTitle', { name }),
      message: t(isLinked ? 'patients.renewLinkedHint' : 'patients.renewHint'),
      confirmLabel: t('patients.renew'),
      isDangerous: isLinked,
    };
    if (await confirm(question)) run();
  }

  return (
    <Card title={t(isLinked ? 'patients.companionApp' : 'patients.inviteCode')}>
      {!isLinked && (
        <InviteCode code={code} message={t('patients.inviteMessage', { studio, code })} />
      )}
      <Text variant="detail" color="muted">
        {t(isLinked ? 'patients.linkedHint' : 'patients.inviteHint')}
      </Text>
      <Button
        mode="text"
        icon="refresh"
        label={t('patients.renew')}
        isBusy={isPending}
        onPress={renew}
      />
    </Card>
  );
}
