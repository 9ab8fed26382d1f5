import { describePatient } from '../../i18n/format';
import { Avatar, Fill, Row, Text } from '../common';

/** Whose form this is. Children stand at the end of the line. */
export function PatientLine({ patient, children }) {
  return (
    <Row gap="smd">
      <Avatar name={patient.name} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {patient.name}
        </Text>
        <Text variant="detail" color="muted">
          {describePatient(patient)}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}
