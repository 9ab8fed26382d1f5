import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Row, Stack, Text } from '../common';
import { Changes } from './Changes';
import { Refusal } from './Refusal';
import { SyncStatusPill } from './SyncStatusPill';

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
      <Changes changes={changes} hidesBlank={kind === 'addRecord'} />
      {refusal && <Refusal edit={edit} />}
    </Card>
  );
}
