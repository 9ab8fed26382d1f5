import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { Icon, ListItem } from '../common';
import { sizes } from '../../config/theme';

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ label, detail, value, onChange, ...props }) {
  return (
    <ListItem
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      title={label}
      detail={detail}
      onPress={() => onChange(!value)}
      right={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={sizes.chip}
          color={value ? 'primary' : 'muted'}
        />
      }
      {...props}
    />
  );
}

export function SwitchField({ form, name, ...row }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}

export const describeSwitch = isOn => t(isOn ? 'common.on' : 'common.off');
