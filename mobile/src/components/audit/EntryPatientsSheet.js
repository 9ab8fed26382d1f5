import { usePatientsOfEntry } from '../../hooks/audit/useAudit';
import { describePatient } from '../../i18n/format';
import { ListItem, PagedList, Sheet } from '../common';
import { describeAction, nameOfFile } from './wording';

const keyOf = ({ patientId }) => patientId;

/** The patients of an entry about many. `onPick` gets {patientId, patient}. */
export function EntryPatientsSheet({ entry, onPick, onClose }) {
  return (
    <Sheet holdsList title={describeAction(entry)} onClose={onClose}>
      <PagedList
        query={usePatientsOfEntry(entry.id)}
        keyOf={keyOf}
        renderItem={file => (
          <ListItem
            title={nameOfFile(file)}
            detail={file.patient && describePatient(file.patient)}
            onPress={() => onPick(file)}
          />
        )}
      />
    </Sheet>
  );
}
