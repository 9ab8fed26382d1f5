import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { useTimeZones } from '../../hooks/studios/useStudio';
import { joinDetails } from '../../i18n/format';
import { formatOffset, matchesZone, zoneLabel } from '../../i18n/timeZones';
import { deviceTimeZone } from '../../services/device/locale';
import { EmptyState, Inset, ListItem, PagedList, SearchBar, Sheet, Text } from '../common';
import { FormActions } from '../forms';

// The list comes from the server, so whatever is picked from it is valid.
const PICK = z.object({ timeZone: z.string() });

/** `onSave` gets {timeZone}, and what it throws is shown. */
export function TimeZoneSheet({ timeZone, onSave, onClose }) {
  const { t } = useTranslation();
  const zones = useTimeZones();
  const [typed, setTyped] = useState();
  const form = useSchemaForm(PICK, { timeZone });
  const picked = useWatch({ control: form.control, name: 'timeZone' });
  const save = form.submitWith(async values => {
    if (values.timeZone !== timeZone) await onSave(values);
    onClose();
  });
  const shown = sortBy(
    zones.data?.filter(zone => !typed || matchesZone(zone, typed)),
    [({ id }) => id !== timeZone, ({ id }) => id !== deviceTimeZone],
  );

  const renderZone = zone => (
    <ListItem
      role="radio"
      aria-checked={zone.id === picked}
      icon={zone.id === picked ? 'radiobox-marked' : 'radiobox-blank'}
      title={zoneLabel(zone)}
      detail={joinDetails(
        zone.id,
        formatOffset(zone.utcOffsetMinutes),
        zone.id === deviceTimeZone && t('settings.deviceZone'),
      )}
      onPress={() => form.setValue('timeZone', zone.id)}
    />
  );

  return (
    <Sheet
      holdsList
      title={t('settings.timeZone')}
      onClose={onClose}
      footer={<FormActions form={form} label={t('common.save')} onPress={save} />}
    >
      <PagedList
        query={zones}
        items={shown}
        renderItem={renderZone}
        header={
          <Inset>
            <Text variant="detail" color="muted">
              {t('settings.timeZoneHint')}
            </Text>
            <SearchBar label={t('settings.searchZones')} onSearch={setTyped} />
          </Inset>
        }
        empty={
          <EmptyState icon="earth" title={t('settings.noZone')} hint={t('settings.noZoneHint')} />
        }
      />
    </Sheet>
  );
}
