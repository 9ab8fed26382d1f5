import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNotReached } from 'rules/broadcasts/receipts.js';
import { useMe } from '../../hooks/accounts/useAccount';
import { useRecordCall, useTakeBackCall } from '../../hooks/broadcasts/useBroadcasts';
import { describePatient } from '../../i18n/format';
import { callPhone } from '../../services/device/dialler';
import { confirm, toastError } from '../../services/feedback';
import { Button, Card, Fill, IconButton, ListItem, Row } from '../common';
import { ReceiptPill } from './BroadcastPills';
import { ReceiptTimes } from './ReceiptTimes';

export const RecipientRow = memo(function Entry({ broadcastId, isStanding, receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const call = useRecordCall(broadcastId);
  const takingBack = useTakeBackCall(broadcastId);
  const { patient, status, toldById } = receipt;

  // Rows move as receipts arrive, so the confirmation names the patient who was tapped.
  async function recordCall() {
    const question = {
      title: t('broadcasts.call.title', patient),
      message: `${describePatient(patient)}\n${t('broadcasts.call.hint', { name: me.displayName })}`,
      confirmLabel: t('broadcasts.call.record'),
    };
    if (await confirm(question)) call.run(patient.id);
  }

  return (
    <Card gap="xs" role="group" aria-label={patient.name}>
      <Row>
        <Fill>
          <ListItem
            title={patient.name}
            detail={describePatient(patient)}
            onPress={() => navigation.push('PatientFile', { patientId: patient.id })}
          />
        </Fill>
        <IconButton
          isFilled
          label={t('broadcasts.call.dial', patient)}
          icon="phone"
          onPress={() => callPhone(patient.phone).catch(toastError)}
        />
      </Row>
      <Row wraps gap="xs" style={styles.status}>
        <ReceiptPill status={status} />
        {isStanding && isNotReached(receipt) && (
          <Button
            mode="text"
            icon="phone-check-outline"
            label={t('broadcasts.call.mark')}
            onPress={recordCall}
          />
        )}
        {toldById === me.id && (
          <Button
            mode="text"
            icon="undo"
            label={t('broadcasts.call.takeBack')}
            onPress={() => takingBack.run(patient.id)}
          />
        )}
      </Row>
      <ReceiptTimes receipt={receipt} />
    </Card>
  );
});

const styles = StyleSheet.create({ status: { justifyContent: 'space-between' } });
