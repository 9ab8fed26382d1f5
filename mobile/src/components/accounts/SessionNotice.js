import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../common';

/** Says why the user is on this screen, if it was not their own doing. */
export function SessionNotice({ reason }) {
  const { t } = useTranslation();
  const applies = useSelector(({ session }) => session.notice === reason);
  return applies && <Banner text={t(`accounts.notices.${reason}`)} />;
}
