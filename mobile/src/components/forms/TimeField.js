import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseTime } from 'rules/timeOfDay.js';
import { studioTime } from '../../services/studioClock';
import { ClockButton } from './ClockButton';
import { TextField } from './TextField';

/** A time on the studio's clock, typed or picked. Its schema is `timeOfDay`. */
export function TimeField({ form, name, ...field }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name }) ?? '';
  const time = parseTime(typed) ?? studioTime().format('HH:mm');
  const pick = picked => form.setValue(name, picked, { shouldDirty: true, shouldValidate: true });
  return (
    <TextField
      form={form}
      name={name}
      placeholder={t('broadcasts.clock.placeholder')}
      keyboardType="numbers-and-punctuation"
      right={<ClockButton time={time} onPick={pick} />}
      {...field}
    />
  );
}
