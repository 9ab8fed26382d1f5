import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addDays } from 'rules/calendar.js';
import { useStudio } from '../../hooks/studios/useStudio';
import { optionsFrom } from '../../i18n/format';
import { studioToday } from '../../store/studioClock';
import { ChoiceChips, Text } from '../common';
import { DateField, TimeField } from '../forms';
import { Step } from './Step';

const tomorrowMorning = () => ({ date: addDays(studioToday(), 1), time: '09:00' });

export function TimingStep({ form }) {
  const { t } = useTranslation();
  const zone = useStudio().data?.timeZone;
  const isLater = Boolean(useWatch({ control: form.control, name: 'schedule' }));
  const timing = isLater ? 'later' : 'now';

  function pick(picked) {
    if (picked === timing) return;
    form.clearErrors(['schedule', 'root']);
    form.setValue('schedule', picked === 'later' ? tomorrowMorning() : null);
  }

  return (
    <Step number={3} title={t('broadcasts.timing.title')}>
      <ChoiceChips
        label={t('broadcasts.timing.title')}
        options={optionsFrom(['now', 'later'], 'broadcasts.timing')}
        value={timing}
        onChange={pick}
      />
      {isLater && (
        <>
          <DateField form={form} name="schedule.date" label={t('broadcasts.timing.date')} />
          <TimeField
            form={form}
            name="schedule.time"
            label={t('broadcasts.timing.time')}
            hint={zone && t('broadcasts.timing.zone', { zone })}
          />
          <Text variant="detail" color="muted">
            {t('broadcasts.timing.hint')}
          </Text>
        </>
      )}
    </Step>
  );
}
