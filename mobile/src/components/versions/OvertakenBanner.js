import { useTranslation } from 'react-i18next';
import { Banner } from '../common';

/** The later edit has no name if it left no version. */
export function OvertakenBanner({ edit: { overtakenByName: name } }) {
  const { t } = useTranslation();
  const text = name ? t('versions.overtakenBy', { name }) : t('versions.overtaken');
  return <Banner icon="swap-horizontal" text={text} />;
}
