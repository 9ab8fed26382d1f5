import dayjs from 'dayjs';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { studioPatchSchema } from 'rules/schemas/accounts.js';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useUpdateStudio } from '../../hooks/studios/useStudio';
import { joinDetails } from '../../i18n/format';
import { deviceTimeZone } from '../../services/device/locale';
import { Chip, ChipGroup, Icon, ListItem, Sheet } from '../common';
import { FormActions, TextField } from '../forms';

const SUGGESTED = uniq([deviceTimeZone, 'Asia/Shanghai', 'Europe/London', 'America/New_York']);

function formatOffset(minutes) {
  const length = dayjs.utc(0).add(Math.abs(minutes), 'minute').format('HH:mm');
  return `UTC${minutes < 0 ? '−' : '+'}${length}`;
}

function TimeZoneSheet({ timeZone, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(studioPatchSchema, { timeZone });
  const { attempt } = useUpdateStudio();
  const save = form.submitWith(values => attempt(values).then(onClose));
  return (
    <Sheet
      title={t('settings.timeZone')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} />}
    >
      <TextField
        form={form}
        name="timeZone"
        label={t('settings.timeZoneName')}
        hint={t('settings.timeZoneHint')}
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <ChipGroup>
        {SUGGESTED.map(zone => (
          <Chip
            key={zone}
            label={zone === deviceTimeZone ? t('settings.deviceZone', { zone }) : zone}
            onPress={() => form.setValue('timeZone', zone, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

export function TimeZoneItem({ studio: { timeZone, utcOffsetMinutes }, canChange }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <>
      <ListItem
        icon="earth"
        title={t('settings.timeZone')}
        detail={joinDetails(timeZone, formatOffset(utcOffsetMinutes))}
        right={canChange && <Icon name="pencil-outline" />}
        onPress={canChange && (() => setIsChanging(true))}
      />
      {isChanging && <TimeZoneSheet timeZone={timeZone} onClose={() => setIsChanging(false)} />}
    </>
  );
}
