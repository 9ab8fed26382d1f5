// Each file in texts/ holds a subject's texts as [English, Chinese] pairs, so neither can be forgotten.
import i18next from 'i18next';
import mapValues from 'lodash/mapValues';
import { initReactI18next } from 'react-i18next';
import { onZoneChange } from '../store/studioClock';
import { TEXTS } from './texts';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '中文' },
];

const textsAt = (position, node) =>
  Array.isArray(node) ? node[position] : mapValues(node, child => textsAt(position, child));

// Times are texts too: whatever calls useTranslation draws them again, even in a memoised row.
onZoneChange(() => i18next.emit('zoneChanged'));

export function startTranslations(language, onChange) {
  i18next.on('languageChanged', onChange);
  return i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map(({ value }, position) => [value, { translation: textsAt(position, TEXTS) }]),
    ),
    react: { bindI18n: 'languageChanged zoneChanged' },
    // React never treats text as markup.
    interpolation: { escapeValue: false },
  });
}
