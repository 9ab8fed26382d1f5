// The notices in a patient's file.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { usePatientNotices } from '../../hooks/broadcasts/useBroadcasts';
import { Button, Card, Pill, QueryView, Row, Stack, Text } from '../common';
import { ReceiptPill, StatePills } from './BroadcastPills';
import { ReceiptTimes } from './ReceiptTimes';
import { describeSending } from './wording';

const LATEST = 3;

/** One notice as this patient got it. `isBrief` cuts the text short and leaves out the times. */
export function PatientNotice({ notice, isBrief }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.push('Broadcast', { broadcastId: notice.id })}
    >
      <Stack gap="xs">
        <Text variant="detail" color="muted">
          {describeSending(notice)}
        </Text>
        <Text numberOfLines={isBrief ? 2 : undefined}>{notice.text}</Text>
        <Row wraps gap="xs">
          <ReceiptPill status={notice.status} />
          <StatePills state={notice.withdrawnAt && 'withdrawn'} correctsId={notice.correctsId} />
          {isBrief && notice.toldAt && (
            <Pill tone="primary" icon="phone-check-outline" label={t('broadcasts.call.told')} />
          )}
        </Row>
        {!isBrief && <ReceiptTimes receipt={notice} />}
      </Stack>
    </TouchableRipple>
  );
}

export function PatientNotices({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePatientNotices(patient.id, LATEST);
  const seeAll = query.data?.length > 0 && (
    <Button
      mode="text"
      label={t('broadcasts.file.seeAll')}
      onPress={() => navigation.push('PatientNotices', { patientId: patient.id })}
    />
  );
  return (
    <Card title={t('broadcasts.file.title')} action={seeAll} gap="md">
      <QueryView query={query} rows={1}>
        {notices =>
          notices.length > 0 ? (
            notices.map(notice => <PatientNotice key={notice.id} notice={notice} isBrief />)
          ) : (
            <Text color="muted">{t('broadcasts.file.empty')}</Text>
          )
        }
      </QueryView>
    </Card>
  );
}
