import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../config/theme';
import { useImage } from '../../hooks/images/useImages';
import { Icon } from '../common';
import { ImageViewer } from './ImageViewer';

/** A stored picture that opens full screen. */
export function Thumbnail({ url }) {
  const { t } = useTranslation();
  const { data: uri, isError, refetch } = useImage(url, 'thumb');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isError ? 'images.reload' : 'images.open')}
        onPress={() => (isError ? refetch() : setIsOpen(true))}
        style={styles.frame}
      >
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={isError ? 'refresh' : 'image-outline'} />
        )}
      </Pressable>
      {isOpen && <ImageViewer url={url} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.thumbnail,
    maxWidth: '100%',
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.divider,
  },
});
