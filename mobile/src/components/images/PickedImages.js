import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { IconButton, Row } from '../common';
import { Thumbnail } from './Thumbnail';

/** Pictures waiting to be sent, each of which can be looked at or taken out again. */
export function PickedImages({ images, onRemove }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      {images.map(picked => (
        <Row key={picked.url} gap="xxs" style={styles.picked}>
          <Thumbnail url={picked.url} size={sizes.avatarLarge} />
          <IconButton
            label={t('images.remove')}
            icon="close-circle"
            color="muted"
            onPress={() => onRemove(picked)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picked: { marginRight: space.sm, borderRadius: radius.field, backgroundColor: colors.page },
});
