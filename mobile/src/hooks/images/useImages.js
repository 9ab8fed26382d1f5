import { useQuery } from '@tanstack/react-query';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMAGE_MEGABYTES } from 'rules/schemas/images.js';
import { SUBJECTS } from 'rules/subjects.js';
import { pickImages } from '../../services/device/imagePicker';
import { openSystemSettings } from '../../services/device/systemSettings';
import { removeTemporaryFile } from '../../services/device/temporaryFiles';
import { confirm, toastError } from '../../services/feedback';
import { downloadImage, uploadImage } from '../../services/images';
import { useAction } from '../common/useAction';

/** A stored image as a data URI. `size` is thumb or full. */
export const useImage = (url, size) =>
  useQuery({
    queryKey: [SUBJECTS.images, { url, size }],
    queryFn: () => downloadImage({ url, size }),
    enabled: Boolean(url),
    staleTime: Infinity,
    gcTime: 60000,
  });

function withoutOversized(picked) {
  const [oversized, others] = partition(picked, ({ size }) => size > MAX_IMAGE_MEGABYTES * 2 ** 20);
  if (oversized.length > 0) toastError({ code: 'too_large', max: `${MAX_IMAGE_MEGABYTES} MB` });
  oversized.forEach(({ uri }) => removeTemporaryFile(uri));
  return others;
}

/** Returns pick({source, limit}), which resolves with the picked images and explains any failure. */
export function usePickImages() {
  const { t } = useTranslation();
  return options =>
    pickImages(options).then(withoutOversized, async error => {
      if (error.code !== 'photo_permission') toastError(error);
      else if (
        await confirm({
          title: t('images.deniedTitle'),
          message: t('images.deniedHint'),
          confirmLabel: t('common.openSettings'),
        })
      ) {
        openSystemSettings();
      }
      return [];
    });
}

export function useUploadImage() {
  const [progress, setProgress] = useState(0);
  return { ...useAction(picked => uploadImage(picked, { onProgress: setProgress })), progress };
}
