import { t } from 'i18next';

function describeEffect({ effect, count, names }) {
  const unnamedCount = names.length > 0 ? count - names.length : 0;
  return [
    t(`dependents.effects.${effect}`, { count }),
    ...names.map(name => `• ${name}`),
    ...(unnamedCount > 0 ? [t('dependents.more', { count: unnamedCount })] : []),
  ].join('\n');
}

/** A confirmation's message: `hint`, if any, and a paragraph for each effect that the server lists. */
export const describeEffects = (hint, items) =>
  [hint, ...items.map(describeEffect)].filter(Boolean).join('\n\n');
