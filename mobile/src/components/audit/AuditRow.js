import { useTranslation } from 'react-i18next';
import { describePatient, formatDayAndTime, identifyMember, joinDetails } from '../../i18n/format';
import { Card, Fill, Icon, Row, Text } from '../common';
import { describeAction, nameOfFile } from './wording';

const ICONS = {
  opened: 'eye-outline',
  created: 'account-plus-outline',
  imported: 'file-import-outline',
  changed: 'pencil-outline',
  retracted: 'format-strikethrough-variant',
  archived: 'archive-outline',
  restored: 'archive-arrow-up-outline',
  exported: 'file-export-outline',
  deleted: 'delete-outline',
};

export function AuditRow({ entry, team, onPress }) {
  const { t } = useTranslation();
  const { action, at, userId, userName, userEmail, patientId, patient, patientCount } = entry;
  const member = { id: userId, displayName: userName, email: userEmail };
  return (
    <Card onPress={() => onPress(entry)}>
      <Row gap="smd">
        <Icon name={ICONS[action]} color={action === 'deleted' ? 'danger' : 'primary'} />
        <Fill gap="xxs">
          <Text variant="strong">{describeAction(entry)}</Text>
          <Text variant="detail">
            {patientId
              ? joinDetails(nameOfFile(entry), patient && describePatient(patient))
              : t('audit.patients', { count: patientCount })}
          </Text>
          <Text variant="detail" color="muted">
            {joinDetails(identifyMember(member, team), formatDayAndTime(at))}
          </Text>
        </Fill>
        {!patientId && <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}
