import { Icon } from './Icon';

export const checkboxIcon = isChecked => (isChecked ? 'checkbox-marked' : 'checkbox-blank-outline');

/** Only the icon: the row around it is the control. */
export const Checkbox = ({ isChecked }) => <Icon name={checkboxIcon(isChecked)} color="primary" />;
