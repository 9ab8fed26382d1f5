import { applyEdits } from '../../services/edits/overlay';
import { useDiagnoses } from '../diagnoses/useDiagnoses';
import { useEdits } from '../offline/useEdits';
import { useTags } from '../tags/useTags';

const stillIn = (list, ids) => (list ? ids.filter(id => list.some(item => item.id === id)) : ids);

/** The patient with any refused edit to fix, less the deleted tags and diagnoses that it names. */
export function usePatientToEdit(patient) {
  const edited = applyEdits(patient, useEdits());
  const tags = useTags().data;
  const diagnoses = useDiagnoses().data;
  if (!edited.refusedEdit) return edited;
  return {
    ...edited,
    tagIds: stillIn(tags, edited.tagIds),
    diagnosisIds: stillIn(diagnoses, edited.diagnosisIds),
  };
}
