import { useTranslation } from 'react-i18next';
import { usePickImages } from '../../hooks/images/useImages';
import { Button, IconButton } from '../common';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' };

/** The camera and the photo library, for a row. `onPicked` gets at least one picture. */
export function ImageSourceButtons({ onPicked, limit = 1, isCompact, disabled }) {
  const { t } = useTranslation();
  const pick = usePickImages();
  async function pickFrom(source) {
    const picked = await pick({ source, limit });
    if (picked.length > 0) onPicked(picked);
  }
  return Object.entries(SOURCE_ICONS).map(([source, icon]) => {
    const button = {
      label: t(`images.${source}`),
      icon,
      disabled,
      onPress: () => pickFrom(source),
    };
    return isCompact ? (
      <IconButton key={source} {...button} />
    ) : (
      <Button key={source} mode="outlined" grows {...button} />
    );
  });
}
