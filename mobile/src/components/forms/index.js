// Fields for useSchemaForm. Each takes the `form`, its `name` and a `label`.
export { ChoiceField } from './ChoiceField';
export { DateField, TimeField } from './DateTimeFields';
export { FieldFrame } from './FieldFrame';
export { FormActions } from './FormActions';
export { SwitchField, SwitchRow } from './SwitchField';
export { TextField } from './TextField';
