import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/format';
import { serverNow, studioToday } from '../../store/studioClock';
import { TimeField, DateField, SwitchRow } from '../forms';

/** Without a `date` and `time`, the server takes the moment of saving. */
export function MeasuredAtFields({ form }) {
  const { t } = useTranslation();
  const [isNow, setIsNow] = useState(true);
  function change(becomesNow) {
    if (becomesNow) form.unregister(['date', 'time']);
    else {
      form.setValue('date', studioToday());
      form.setValue('time', formatTime(serverNow()));
    }
    setIsNow(becomesNow);
  }
  return (
    <>
      <SwitchRow label={t('readings.measuredNow')} value={isNow} onChange={change} />
      {!isNow && (
        <>
          <DateField form={form} name="date" label={t('readings.date')} />
          <TimeField form={form} name="time" label={t('readings.time')} />
        </>
      )}
    </>
  );
}
