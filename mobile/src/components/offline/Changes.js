// Fields of a record or patient, as an edit or a version holds them.
import { useTranslation } from 'react-i18next';
import { listEditedBy } from 'rules/groupEdits.js';
import { Fact, Pill, Row } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { GroupPills } from '../patients/GroupPills';
import { fieldLabel, fieldText, isBlank } from './editedFields';

const PILLS = { tagIds: { icon: 'tag' }, diagnosisIds: { tone: 'primary' } };

function PastGroupPills({ list, ids, groupNames }) {
  const { i18n } = useTranslation();
  return ids
    .filter(id => id in groupNames)
    .map(id => <Pill key={id} {...PILLS[list]} label={groupNames[id][i18n.language]} />);
}

function Change({ field, value, groupNames }) {
  const label = fieldLabel(field);
  if (!isBlank(value) && field === 'attachmentUrl') {
    return (
      <Fact label={label}>
        <Thumbnail url={value} />
      </Fact>
    );
  }
  if (!isBlank(value) && Array.isArray(value)) {
    const list = listEditedBy(field) ?? field;
    return (
      <Fact label={label}>
        <Row wraps gap="xs">
          {groupNames ? (
            <PastGroupPills list={list} ids={value} groupNames={groupNames} />
          ) : (
            <GroupPills {...{ [list]: value }} />
          )}
        </Row>
      </Fact>
    );
  }
  return <Fact label={label} value={fieldText(field, value)} />;
}

/** Tags and diagnoses have their present names, unless a version gives its `groupNames`. */
export const Changes = ({ changes, groupNames, hidesBlank }) =>
  Object.entries(changes)
    .filter(([, value]) => !hidesBlank || !isBlank(value))
    .map(([field, value]) => (
      <Change key={field} field={field} value={value} groupNames={groupNames} />
    ));
