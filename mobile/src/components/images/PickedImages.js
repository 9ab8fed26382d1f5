import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { sizes } from '../../config/theme';
import { IconButton, Row } from '../common';
import { Thumbnail } from './Thumbnail';

/** Pictures waiting to be sent, each of which can be looked at or taken out again. */
export function PickedImages({ images, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      {images.map((picked, position) => (
        <Row key={position} gap="xxs">
          <Thumbnail picked={picked} size={sizes.avatarLarge} />
          <IconButton
            label={t('images.remove')}
            icon="close-circle"
            color="muted"
            onPress={() => onChange(images.filter(image => image !== picked))}
          />
        </Row>
      ))}
    </ScrollView>
  );
}
