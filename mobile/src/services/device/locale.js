const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();

export const deviceLanguage = locale.startsWith('zh') ? 'zh' : 'en';

export const deviceTimeZone = timeZone;

/** On a phone, screen readers find the language for themselves. */
export function setDocumentLanguage() {}
