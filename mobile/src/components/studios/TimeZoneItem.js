import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { formatOffset, zoneLabel } from '../../i18n/timeZones';
import { Icon, ListItem } from '../common';
import { TimeZoneSheet } from './TimeZoneSheet';

/** Of `zone`, only the id has to be known. Without `onSave` it cannot be changed. */
export function TimeZoneItem({ zone, onSave }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const { id, utcOffsetMinutes: offset } = zone;
  return (
    <>
      <ListItem
        icon="earth"
        title={t('settings.timeZone')}
        detail={joinDetails(zoneLabel(zone), id, offset !== undefined && formatOffset(offset))}
        right={onSave && <Icon name="pencil-outline" />}
        onPress={onSave && (() => setIsChanging(true))}
      />
      {isChanging && (
        <TimeZoneSheet timeZone={id} onSave={onSave} onClose={() => setIsChanging(false)} />
      )}
    </>
  );
}
