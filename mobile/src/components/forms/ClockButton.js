import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, IconButton, Sheet } from '../common';

// The picker needs a whole date. No zone changed its clocks on this one.
const PLAIN_DAY = '2024-01-15';

export function ClockButton({ time, onPick }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('broadcasts.clock.open');
  const picker = {
    mode: 'time',
    is24Hour: true,
    value: dayjs(`${PLAIN_DAY} ${time}`).toDate(),
    onValueChange: (_event, picked) => onPick(dayjs(picked).format('HH:mm')),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true);
  const accept = () => {
    onPick(time);
    setIsOpen(false);
  };

  return (
    <>
      <IconButton label={label} icon="clock-outline" onPress={open} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={accept} />}
        >
          <DateTimePicker
            {...picker}
            display="spinner"
            locale={i18n.language}
            themeVariant="light"
          />
        </Sheet>
      )}
    </>
  );
}
