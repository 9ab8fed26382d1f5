import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format';
import { Stack, Text } from '../common';

const MOMENTS = ['deliveredAt', 'readAt', 'confirmedAt', 'remindedAt', 'toldAt'];

/** What has happened to one patient's notice, and when. */
export function ReceiptTimes({ receipt }) {
  const { t } = useTranslation();
  const moments = MOMENTS.filter(moment => receipt[moment]);
  if (moments.length === 0) return null;
  return (
    <Stack gap="xxs">
      {moments.map(moment => (
        <Text key={moment} variant="detail" color="muted">
          {t(`broadcasts.moments.${moment}`, {
            time: formatDayAndTime(receipt[moment]),
            name: receipt.toldByName,
          })}
        </Text>
      ))}
    </Stack>
  );
}
