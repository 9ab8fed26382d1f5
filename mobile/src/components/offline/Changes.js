// Fields of a record or patient, as an edit or a version holds them.
import { listEditedBy } from 'rules/groupEdits.js';
import { Fact, Row } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { GroupPills } from '../patients/GroupPills';
import { fieldLabel, fieldText, isBlank } from './editedFields';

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
          <GroupPills {...{ [listEditedBy(field) ?? field]: value }} />
        </Row>
      </Fact>
    );
  }
  return <Fact label={label} value={fieldText(field, value)} />;
}

export const Changes = ({ changes, hidesBlank }) =>
  Object.entries(changes)
    .filter(([, value]) => !hidesBlank || !isBlank(value))
    .map(([field, value]) => <Change key={field} field={field} value={value} />);
