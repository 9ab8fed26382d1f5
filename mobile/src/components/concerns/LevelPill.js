// How a level looks. Only what is urgent is ever solid wine.
import { useTranslation } from 'react-i18next';
import { colors, sizes } from '../../config/theme';
import { Pill } from '../common';

const LOOKS = {
  urgent: { tone: 'urgent', icon: 'alert' },
  review: { tone: 'caution', icon: 'flag' },
};

export function LevelPill({ level }) {
  const { t } = useTranslation();
  return <Pill {...LOOKS[level]} label={t(`concerns.levels.${level}`)} />;
}

/** The ground of whatever holds a concern, by level. */
export const levelStyles = {
  urgent: {
    backgroundColor: colors.dangerWash,
    borderLeftWidth: sizes.stripe,
    borderLeftColor: colors.danger,
  },
  review: {
    backgroundColor: colors.card,
    borderLeftWidth: sizes.stripe,
    borderLeftColor: colors.accent,
  },
};
