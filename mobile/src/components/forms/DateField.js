import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDate } from 'rules/calendar.js';
import { studioToday } from '../../services/studioClock';
import { CalendarButton } from './CalendarButton';
import { TextField } from './TextField';

/** Typed or picked: a birth date in 1950 is quicker to type, next Friday quicker to pick. */
export function DateField({ form, name, ...field }) {
  const { t } = useTranslation();
  const date = parseDate(useWatch({ control: form.control, name }) ?? '') ?? studioToday();
  const pick = picked => form.setValue(name, picked, { shouldDirty: true, shouldValidate: true });
  return (
    <TextField
      form={form}
      name={name}
      placeholder={t('common.datePlaceholder')}
      keyboardType="numbers-and-punctuation"
      right={<CalendarButton date={date} onPick={pick} />}
      {...field}
    />
  );
}
