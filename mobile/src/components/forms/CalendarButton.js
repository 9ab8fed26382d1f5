import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DATE_FORMAT } from 'rules/calendar.js';
import { colors } from '../../config/theme';
import { Button, IconButton, Sheet } from '../common';

export function CalendarButton({ date, onPick }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const picker = {
    // Noon, so that no daylight-saving change can move it to another day.
    value: dayjs(date).hour(12).toDate(),
    onValueChange: (_event, picked) => onPick(dayjs(picked).format(DATE_FORMAT)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true);

  return (
    <>
      <IconButton label={t('common.openCalendar')} icon="calendar-month-outline" onPress={open} />
      {isOpen && (
        <Sheet
          title={t('common.openCalendar')}
          onClose={close}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => {
                onPick(date);
                close();
              }}
            />
          }
        >
          <DateTimePicker
            {...picker}
            display="inline"
            locale={i18n.language}
            accentColor={colors.primary}
            themeVariant="light"
          />
        </Sheet>
      )}
    </>
  );
}
