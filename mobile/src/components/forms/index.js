// Fields for useSchemaForm. Each takes the `form`, its `name` and a `label`.
export { ChoiceField } from './ChoiceField';
export { ConflictSheet } from './ConflictSheet';
export { DateField, TimeField } from './DateTimeFields';
export { FieldFrame } from './FieldFrame';
export { FormActions } from './FormActions';
export { FormSheet } from './FormSheet';
export { describeSwitch, SwitchField, SwitchRow } from './SwitchField';
export { TextField } from './TextField';
