import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common';

const ICONS = { bp: 'heart-pulse', spo2: 'water-percent' };

/** Chips that lead to the sections of the file in which a form's readings were filed. */
export function ReadingLinks({ patientId, kinds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return kinds.map(section => (
    <Chip
      key={section}
      icon={ICONS[section]}
      label={t(`followUps.readingLinks.${section}`)}
      onPress={() => navigation.navigate('PatientFile', { patientId, section })}
    />
  ));
}
