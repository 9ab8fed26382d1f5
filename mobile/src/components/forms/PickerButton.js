import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DATE_FORMAT } from 'rules/calendar.js';
import { colors } from '../../config/theme';
import { Button, IconButton, Sheet } from '../common';

// The picker needs a Date. A date gets noon and a time a fixed day, to avoid daylight-saving shifts.
const MODES = {
  date: { format: DATE_FORMAT, display: 'inline', whole: date => `${date} 12:00` },
  time: { format: 'HH:mm', display: 'spinner', whole: time => `2024-01-15 ${time}` },
};

/** Opens the system's calendar or clock. `mode` is date or time, and `value` is text. */
export function PickerButton({ mode, label, icon, value, onPick }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { format, display, whole } = MODES[mode];
  const picker = {
    mode,
    is24Hour: true,
    value: dayjs(whole(value)).toDate(),
    onValueChange: (_event, picked) => onPick(dayjs(picked).format(format)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true);
  const accept = () => {
    onPick(value);
    setIsOpen(false);
  };

  return (
    <>
      <IconButton label={label} icon={icon} onPress={open} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={accept} />}
        >
          <DateTimePicker
            {...picker}
            display={display}
            locale={i18n.language}
            accentColor={colors.primary}
            themeVariant="light"
          />
        </Sheet>
      )}
    </>
  );
}
