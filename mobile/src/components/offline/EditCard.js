import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Fact, Row, Stack, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { GroupPills } from '../patients/GroupPills';
import { fieldLabel, fieldText, isBlank } from './editedFields';
import { Refusal } from './Refusal';
import { SyncStatusPill } from './SyncStatusPill';

function Change({ field, value }) {
  const label = fieldLabel(field);
  if (!isBlank(value) && field === 'attachmentUrl') {
    return (
      <Fact label={label}>
        <Thumbnail url={value} />
      </Fact>
    );
  }
  if (!isBlank(value) && Array.isArray(value)) {
    return (
      <Fact label={label}>
        <Row wraps gap="xs">
          <GroupPills {...{ [field]: value }} />
        </Row>
      </Fact>
    );
  }
  return <Fact label={label} value={fieldText(field, value)} />;
}

/** One edit in the queue, in full, so that what was typed can be read even if its patient is gone. */
export function EditCard({ edit }) {
  const { t } = useTranslation();
  const { kind, patientName, editedAt, changes, refusal } = edit;
  return (
    <Card role="article">
      <Stack gap="xxs">
        <Text variant="strong">{patientName}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(t(`offline.kinds.${kind}`), formatDayAndTime(editedAt))}
        </Text>
        <Row>
          <SyncStatusPill item={{ isPending: true, refusedEdit: refusal && edit }} />
        </Row>
      </Stack>
      {Object.entries(changes)
        .filter(([, value]) => kind !== 'addRecord' || !isBlank(value))
        .map(([field, value]) => (
          <Change key={field} field={field} value={value} />
        ))}
      {refusal && <Refusal edit={edit} />}
    </Card>
  );
}
