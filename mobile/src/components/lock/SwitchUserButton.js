import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { switchUser } from '../../services/session';
import { Banner, Button } from '../common';

/** Ward computers are shared. The warning stands in sight, as no question is drawn over the lock. */
export function SwitchUserButton() {
  const { t } = useTranslation();
  const hasUnsent = useSelector(({ outbox, drafts }) => !isEmpty(outbox) || !isEmpty(drafts));
  return (
    <>
      <Button mode="text" label={t('lock.switchUser')} onPress={switchUser} />
      {hasUnsent && <Banner icon="alert-outline" text={t('lock.switchUserHint')} />}
    </>
  );
}
