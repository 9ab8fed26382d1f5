// How a notice's parts are shown when a colleague has changed them too.
import { t } from 'i18next';
import { describeSwitch } from '../forms';
import { Thumbnail } from '../images/Thumbnail';
import { AudienceLine } from './AudienceLine';

export const contentParts = () => ({
  text: { label: t('broadcasts.text') },
  imageUrl: { label: t('images.picture'), show: url => url && <Thumbnail url={url} /> },
  asksConfirmation: { label: t('broadcasts.asksConfirmation'), show: describeSwitch },
});

export const broadcastParts = () => ({
  ...contentParts(),
  audience: { label: t('audiences.title'), show: audience => <AudienceLine audience={audience} /> },
  schedule: {
    label: t('broadcasts.timing.title'),
    sentAs: 'sendAt',
    show: when => (when ? `${when.date} ${when.time}` : t('broadcasts.timing.now')),
  },
});
