import { Chip, ChipGroup } from '../common';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { useTags } from '../../hooks/tags/useTags';
import { diagnosisOptions, tagOptions } from './groupOptions';

/** One line of chips: at most one tag and one diagnosis at a time. */
export function PatientFilters({ filters, onChange }) {
  const groups = {
    tag: tagOptions(useTags().data),
    diagnosis: diagnosisOptions(useDiagnoses().data),
  };
  return (
    <ChipGroup scrolls>
      {Object.entries(groups).flatMap(([filter, options]) =>
        options.map(({ value, ...chip }) => {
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
