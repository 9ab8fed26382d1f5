import { useTranslation } from 'react-i18next';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { usePatientCounts } from '../../hooks/patients/usePatients';
import { useTags } from '../../hooks/tags/useTags';
import { Chip, ChipGroup } from '../common';
import { diagnosisOptions, tagOptions } from './groupOptions';

/** The values that each filter of the patient list can take, as chips. */
export function useFilterOptions() {
  const { t } = useTranslation();
  const total = usePatientCounts().data?.archived;
  const archived = {
    value: 'archived',
    label: t('patients.archivedFilter', { total }),
    icon: 'archive-outline',
  };
  return {
    status: total ? [archived] : [],
    tag: tagOptions(useTags().data),
    diagnosis: diagnosisOptions(useDiagnoses().data),
  };
}

/** One line of chips, with at most one value for each filter. */
export function PatientFilters({ options, filters, onChange }) {
  return (
    <ChipGroup scrolls>
      {Object.entries(options).flatMap(([filter, chips]) =>
        chips.map(({ value, ...chip }) => {
          const isSelected = filters[filter] === value;
          return (
            <Chip
              key={value}
              {...chip}
              role="checkbox"
              isSelected={isSelected}
              onPress={() => onChange({ ...filters, [filter]: isSelected ? undefined : value })}
            />
          );
        }),
      )}
    </ChipGroup>
  );
}
