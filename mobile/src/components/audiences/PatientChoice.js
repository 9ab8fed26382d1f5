// Patients picked one by one, as removable chips.
import without from 'lodash/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../hooks/patients/usePatients';
import { identifyPatient } from '../../i18n/format';
import { Chip, ChipGroup } from '../common';
import { PatientPicker } from '../patients/PatientPicker';

// Each chip loads its patient, and a list can hold thousands.
const CHIPS_SHOWN = 8;

function PatientChip({ patientId, onRemove }) {
  const { t } = useTranslation();
  const { data: patient, error } = usePatient(patientId);
  const name = patient ? identifyPatient(patient) : '…';
  return (
    <Chip
      isRemovable
      label={error?.code === 'not_found' ? t('audiences.deletedPatient') : name}
      onPress={onRemove}
    />
  );
}

export function PatientChoice({ label, ids, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const title = label ?? t('audiences.pick');
  const pick = () => setIsPicking(true);
  return (
    <ChipGroup>
      {ids.slice(0, CHIPS_SHOWN).map(id => (
        <PatientChip key={id} patientId={id} onRemove={() => onChange(without(ids, id))} />
      ))}
      {ids.length > CHIPS_SHOWN && (
        <Chip label={t('audiences.more', { count: ids.length - CHIPS_SHOWN })} onPress={pick} />
      )}
      <Chip icon="plus" label={title} onPress={pick} />
      {isPicking && (
        <PatientPicker
          title={title}
          ids={ids}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChipGroup>
  );
}
