import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../config/theme';
import { useImage } from '../../hooks/images/useImages';
import { IconButton, Overlay } from '../common';

export function ImageViewer({ url, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const thumb = useImage(url, 'thumb');
  const uri = useImage(url, 'full').data ?? thumb.data;
  return (
    <Overlay label={t('images.picture')} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <IconButton label={t('common.close')} icon="close" color="onPrimary" onPress={onClose} />
        {uri && (
          <Image
            source={{ uri }}
            resizeMode="contain"
            aria-label={t('images.picture')}
            style={styles.picture}
          />
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  picture: { flex: 1 },
});
