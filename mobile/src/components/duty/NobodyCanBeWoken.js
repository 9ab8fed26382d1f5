import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { useDuty } from '../../hooks/duty/useDuty';
import { Banner } from '../common';

/** Tells the owner of a server that has no mail server. Others see nothing. */
export function NobodyCanBeWoken() {
  const { t } = useTranslation();
  const isOwner = useMe().role === 'owner';
  const { data: duty } = useDuty({ enabled: isOwner, refetchInterval: false });
  if (!isOwner || !duty || duty.hasMailServer) return null;
  return (
    <Banner
      icon="email-off-outline"
      text={t(duty.hasGateway ? 'duty.noMail.withGateway' : 'duty.noMail.text')}
    />
  );
}
