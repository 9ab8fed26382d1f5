import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/accounts/useAccount';
import { LANGUAGES } from '../../i18n';
import { ChoiceChips } from '../common';

export function LanguageChoice() {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();
  return (
    <ChoiceChips
      label={t('settings.language')}
      options={LANGUAGES}
      value={language}
      onChange={setLanguage}
    />
  );
}
