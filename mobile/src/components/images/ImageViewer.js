import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../config/theme';
import { useImage } from '../../hooks/images/useImages';
import { MAX_ZOOM, useZoom } from '../../hooks/images/useZoom';
import { Button, Fill, IconButton, Overlay, Row } from '../common';
import { BoundedImage } from './BoundedImage';

function ZoomablePicture({ uri, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [turns, setTurns] = useState(0);
  const { zoom, x, y, zoomBy, gesture } = useZoom(frame);
  const [width, height] = turns % 2 ? [frame.height, frame.width] : [frame.width, frame.height];
  const transform = [
    { translateX: x },
    { translateY: y },
    { scale: zoom },
    { rotate: `${turns * 90}deg` },
  ];
  const tool = (name, icon, onPress, disabled) => (
    <IconButton
      label={t(name)}
      icon={icon}
      color="onPrimary"
      onPress={onPress}
      disabled={disabled}
    />
  );

  return (
    <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
      <Row gap="xs" style={styles.tools}>
        {tool('common.close', 'close', onClose)}
        <Fill />
        {tool('images.rotate', 'rotate-right', () => setTurns((turns + 1) % 4))}
        {tool('images.zoomOut', 'magnify-minus-outline', () => zoomBy(1 / 2), zoom === 1)}
        {tool('images.zoomIn', 'magnify-plus-outline', () => zoomBy(2), zoom === MAX_ZOOM)}
      </Row>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {uri && width > 0 && (
            <BoundedImage uri={uri} width={width} height={height} transform={transform} />
          )}
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

/** Shows the picture at `url`, starting with the `preview` that its thumbnail shows. */
export function ImageViewer({ url, preview, onClose }) {
  const { t } = useTranslation();
  const full = useImage(url, 'full');
  return (
    <Overlay label={t('images.picture')} onClose={onClose}>
      <ZoomablePicture uri={full.data ?? preview} onClose={onClose}>
        {full.isLoading && (
          <ActivityIndicator color={colors.onPrimary} aria-label={t('common.loading')} />
        )}
        {full.isError && (
          <Button icon="refresh" label={t('images.reloadFull')} onPress={full.refetch} />
        )}
      </ZoomablePicture>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  tools: { padding: space.xs },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
