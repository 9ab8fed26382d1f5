import xor from 'lodash/xor';
import { Chip, ChipGroup } from './Chip';

const ROLES = { one: ['radiogroup', 'radio'], many: ['group', 'checkbox'] };

/** Picks from {value, label, icon?} options. `picks` is one or many (a list). */
export function ChoiceChips({
  label,
  options,
  value,
  onChange,
  picks = 'one',
  isClearable,
  scrolls,
}) {
  const [groupRole, role] = ROLES[picks];
  const isPicked = option => (picks === 'many' ? value.includes(option) : value === option);
  const afterTap = option => {
    if (picks === 'many') return xor(value, [option]);
    return isClearable && value === option ? null : option;
  };
  return (
    <ChipGroup role={groupRole} aria-label={label} scrolls={scrolls}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role={role}
          isSelected={isPicked(option)}
          onPress={() => onChange(afterTap(option))}
        />
      ))}
    </ChipGroup>
  );
}
