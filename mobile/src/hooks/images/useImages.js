import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as api from '../../api/images';
import { confirm, toastError } from '../../services/feedback';
import { pickImages } from '../../services/imagePicker';
import { openSystemSettings } from '../../services/systemSettings';
import { useAction } from '../common/useAction';

/** A stored image as a data URI. `size` is thumb or full. */
export const useImage = (url, size) =>
  useQuery({
    queryKey: ['images', { url, size }],
    queryFn: () => api.getImage({ url, size }),
    staleTime: Infinity,
    gcTime: 60000,
  });

/** Returns pick({source, limit}), which resolves with the picked images and explains any failure. */
export function usePickImages() {
  const { t } = useTranslation();
  return options =>
    pickImages(options).catch(async error => {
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
  return { ...useAction(picked => api.uploadImage(picked, setProgress)), progress };
}
