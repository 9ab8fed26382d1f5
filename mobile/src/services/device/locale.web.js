export const deviceLanguage = navigator.language.startsWith('zh') ? 'zh' : 'en';

export const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Lets the browser pick the right glyphs and voice. */
export function setDocumentLanguage(language) {
  document.documentElement.lang = language === 'zh' ? 'zh-Hans' : 'en';
}
