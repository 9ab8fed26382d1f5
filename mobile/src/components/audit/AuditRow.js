import { useTranslation } from 'react-i18next';
import { describePatient, formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Fill, Icon, Row, Text } from '../common';
import { describeAction, nameOfFile } from './wording';

const ICONS = {
  opened: 'eye-outline',
  created: 'account-plus-outline',
  imported: 'file-import-outline',
  changed: 'pencil-outline',
  exported: 'file-export-outline',
  deleted: 'delete-outline',
};

export function AuditRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { action, at, userName, patientId, patient, patientCount } = entry;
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
            {joinDetails(userName, formatDayAndTime(at))}
          </Text>
        </Fill>
        {!patientId && <Icon name="chevron-right" />}
      </Row>
    </Card>
  );
}
