// A picture for zooming into: with every pixel if a phone can draw that many, and otherwise reduced.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { MAX_SCREEN_PIXELS } from 'rules/schemas/images.js';
import { imageSizeOf } from '../../services/imageSize';

// Android decodes at most 2,048 px unless told `none`, and then has no limit at all.
// iOS decodes at the size of the view, so that is `pixels` long and then scaled to its place.
const WHOLE = { resizeMethod: 'none', pixels: MAX_SCREEN_PIXELS };
const REDUCED = { resizeMethod: 'resize', pixels: 2048 };

function decodingOf(uri) {
  const size = imageSizeOf(uri);
  return size && Math.max(size.width, size.height) <= MAX_SCREEN_PIXELS ? WHOLE : REDUCED;
}

/** Fits a data uri into `width` by `height`, around its parent's centre, and applies `transform`. */
export function BoundedImage({ uri, width, height, transform }) {
  const { t } = useTranslation();
  const { resizeMethod, pixels } = useMemo(() => decodingOf(uri), [uri]);
  const detail = pixels / PixelRatio.get() / Math.max(width, height);
  const placement = {
    width: width * detail,
    height: height * detail,
    transform: [...transform, { scale: 1 / detail }],
  };
  // The view moves, not the image, whose megabytes of uri are copied whenever a prop changes.
  return (
    <View style={[styles.picture, placement]}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        resizeMethod={resizeMethod}
        aria-label={t('images.picture')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
