import { useController } from 'react-hook-form';
import { ChoiceChips } from '../common';
import { FieldFrame } from './FieldFrame';

/** An optional single choice is cleared by tapping it again. */
export function ChoiceField({ form, name, label, isOptional, hint, onPicked, ...chips }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const pick = value => {
    field.onChange(value);
    onPicked?.(value);
  };
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={fieldState.error}>
      <ChoiceChips
        label={label}
        value={field.value}
        onChange={pick}
        isClearable={isOptional}
        {...chips}
      />
    </FieldFrame>
  );
}
