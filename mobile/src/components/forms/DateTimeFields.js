// Typed or picked: a birth date in 1950 is quicker to type, next Friday quicker to pick.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDate } from 'rules/calendar.js';
import { parseTime } from 'rules/timeOfDay.js';
import { studioTime, studioToday } from '../../store/studioClock';
import { PickerButton } from './PickerButton';
import { TextField } from './TextField';

const MODES = {
  date: { icon: 'calendar-month-outline', read: typed => parseDate(typed) ?? studioToday() },
  time: { icon: 'clock-outline', read: typed => parseTime(typed) ?? studioTime().format('HH:mm') },
};

function PickedField({ mode, form, name, ...field }) {
  const { t } = useTranslation();
  const { icon, read } = MODES[mode];
  const value = read(useWatch({ control: form.control, name }) ?? '');
  const pick = picked => form.setValue(name, picked, { shouldDirty: true, shouldValidate: true });
  const label = t(`common.pickers.${mode}.open`);
  return (
    <TextField
      form={form}
      name={name}
      placeholder={t(`common.pickers.${mode}.placeholder`)}
      keyboardType="numbers-and-punctuation"
      right={<PickerButton mode={mode} label={label} icon={icon} value={value} onPick={pick} />}
      {...field}
    />
  );
}

export const DateField = props => <PickedField mode="date" {...props} />;

/** A time on the studio's clock. Its schema is `timeOfDay`. */
export const TimeField = props => <PickedField mode="time" {...props} />;
