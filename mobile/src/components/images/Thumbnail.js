import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../config/theme';
import { useImage } from '../../hooks/images/useImages';
import { Icon } from '../common';
import { ImageViewer } from './ImageViewer';

/** A picture that opens full screen. Its `url` is the server's, or that of one kept on this device. */
export function Thumbnail({ url, size = sizes.thumbnail, onLongPress }) {
  const { t } = useTranslation();
  const { data: uri, isError, refetch } = useImage(url, 'thumb');
  // Held in state, since a list may recycle this view for another row while the viewer is open.
  const [opened, setOpened] = useState(null);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isError ? 'images.reload' : 'images.open')}
        onPress={() => (isError ? refetch() : setOpened({ url, preview: uri }))}
        onLongPress={onLongPress}
        style={[styles.frame, { width: size, height: size }]}
      >
        <Icon name={isError ? 'refresh' : 'image-outline'} />
        {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      </Pressable>
      {opened && <ImageViewer {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.divider,
  },
});
